export const colors = {
  page: '#EEF3FA',
  card: '#FFFFFF',
  field: '#F6F8FC',
  line: '#DFE6F0',
  fieldBorder: '#C6D1DF',
  muted: '#9FB0C4',
  text: '#0E1B2C',
  secondary: '#526277',
  action: '#0B7A70',
  actionWash: '#E3F5F2',
  night: '#0A1626',
  navy: '#17466A',
  gold: '#F2C75C',
  star: '#C28A0B',
  onDark: '#FFFFFF',
  onDarkSecondary: '#DCE9F2',
  lossOnDark: '#FFC2BA',
  tile: 'rgba(255, 255, 255, 0.09)',
  tileLine: 'rgba(255, 255, 255, 0.18)',
  scrim: 'rgba(10, 22, 38, 0.6)',
  clear: 'transparent',
  pro: '#775600',
  proWash: '#FDF3D3',
  safe: '#0A7448',
  safeWash: '#E5F6EE',
  review: '#8F5400',
  reviewWash: '#FFF3DD',
  danger: '#B42318',
  dangerWash: '#FDECEA',
  apartment: '#1D54C4',
  apartmentWash: '#E8F0FF',
  officetel: '#6336C2',
  officetelWash: '#F1ECFF',
  retail: '#A04508',
  retailWash: '#FFF0E3',
  land: '#2C6E2F',
  landWash: '#E9F6E7',
} as const;

export type ColorName = keyof typeof colors;

/** Pairs that keep a contrast of 4.5 or more. */
export const tones = {
  neutral: { ink: 'secondary', ground: 'page' },
  action: { ink: 'action', ground: 'actionWash' },
  pro: { ink: 'pro', ground: 'proWash' },
  safe: { ink: 'safe', ground: 'safeWash' },
  review: { ink: 'review', ground: 'reviewWash' },
  danger: { ink: 'danger', ground: 'dangerWash' },
  apartment: { ink: 'apartment', ground: 'apartmentWash' },
  officetel: { ink: 'officetel', ground: 'officetelWash' },
  retail: { ink: 'retail', ground: 'retailWash' },
  land: { ink: 'land', ground: 'landWash' },
  urgent: { ink: 'onDark', ground: 'danger' },
  gold: { ink: 'text', ground: 'gold' },
  navy: { ink: 'onDark', ground: 'navy' },
} as const satisfies Record<string, { ink: ColorName; ground: ColorName }>;

export type Tone = keyof typeof tones;

const diagonal = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } } as const;

export const gradients = {
  header: { colors: [colors.night, colors.navy, '#0B5C72'], locations: [0, 0.58, 1], ...diagonal },
  button: { colors: [colors.action, '#0C6477'], ...diagonal },
} as const;

export const shadows = {
  card: '0 3px 10px rgba(14, 27, 44, 0.05)',
  bar: '0 -3px 10px rgba(14, 27, 44, 0.05)',
  floating: '0 6px 16px rgba(11, 122, 112, 0.35)',
} as const;
