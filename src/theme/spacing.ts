export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 32 } as const;

export const radius = { bar: 3, field: 12, button: 14, card: 18, sheet: 22, pill: 999 } as const;

export const sizes = { touch: 44, field: 48, button: 52, fab: 56, column: 600 } as const;
