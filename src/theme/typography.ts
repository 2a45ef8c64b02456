// One family for each weight: with fontWeight, Android falls back to the system font.
export const fonts = { regular: 'Pretendard-Regular', bold: 'Pretendard-Bold' } as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  capitals: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;

// Advances in Pretendard Bold with tabular figures. Letters are averages.
function boldEms(glyph: string): number {
  if (',. '.includes(glyph)) return 0.283;
  if (glyph === '%') return 0.96;
  if (glyph <= '9' || glyph === '−') return 0.655;
  if (glyph <= 'Z') return 0.78;
  return glyph <= 'z' ? 0.57 : 0.92;
}

const REGULAR_TO_BOLD = 0.94;

/** About how wide a figure is, known before layout so that nothing jumps. */
export function textWidth(text: string, variant: TextVariant): number {
  const { fontFamily, fontSize } = typography[variant];
  let ems = 0;
  for (const glyph of text) ems += boldEms(glyph);
  return Math.ceil(ems * fontSize * (fontFamily === fonts.bold ? 1 : REGULAR_TO_BOLD));
}

/** The smaller size that a figure needs to fit its room, if it needs one. */
export function fittingSize(text: string, variant: TextVariant, room?: number): number | undefined {
  const scale = room ? room / textWidth(text, variant) : 1;
  return scale < 1 ? Math.floor(typography[variant].fontSize * scale * 2) / 2 : undefined;
}
