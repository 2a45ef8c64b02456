type Scale = readonly (readonly [size: number, name: string])[];

export const MINUS = '−';
const KOREAN: Scale = [
  [1e12, '조'],
  [1e8, '억'],
  [1e4, '만'],
  [1, ''],
];
const ENGLISH: Scale = [
  [1e12, ' trillion'],
  [1e9, ' billion'],
  [1e6, ' million'],
  [1e3, ' thousand'],
  [1, ''],
];

export function groupDigits(whole: number): string {
  return String(whole).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** An amount as its field holds it. */
export function amountDraft(amount: number | null | undefined): string {
  return amount == null ? '' : groupDigits(amount);
}

/** Halves go away from zero, and nothing rounds to minus zero. */
export function roundWhole(value: number): number {
  return Math.sign(value) * Math.round(Math.abs(value)) + 0;
}

/** A fraction in tenths of a percent, the precision at which it is shown. */
export function roundPermille(fraction: number): number {
  return roundWhole(fraction * 1000);
}

export function labelFollowsNumber(currencyLabel: string): boolean {
  return /^[가-힣円元]/.test(currencyLabel);
}

export function moneyText(amount: number, currencyLabel: string): string {
  const whole = roundWhole(amount);
  const sign = whole < 0 ? MINUS : '';
  const digits = groupDigits(Math.abs(whole));
  if (labelFollowsNumber(currencyLabel)) return sign + digits + currencyLabel;
  return sign + currencyLabel + (/[a-z]$/i.test(currencyLabel) ? '\u00a0' : '') + digits;
}

export function percentText(fraction: number): string {
  const permille = roundPermille(fraction);
  const tenth = Math.abs(permille) % 10;
  const whole = groupDigits(Math.floor(Math.abs(permille) / 10));
  return `${permille < 0 ? MINUS : ''}${whole}${tenth ? `.${tenth}` : ''}%`;
}

function spell(amount: number, scale: Scale): string {
  const parts: string[] = [];
  let rest = amount;
  for (const [size, name] of scale) {
    if (rest >= size) parts.push(groupDigits(Math.floor(rest / size)) + name);
    rest %= size;
  }
  return parts.join(' ') || '0';
}

export function koreanWords(amount: number): string {
  return spell(amount, KOREAN);
}

export function englishWords(amount: number): string {
  const [size, name] = ENGLISH.find(([each]) => amount >= each) ?? [1, ''];
  const twoDecimalsSuffice = (amount * 100) % size === 0;
  return twoDecimalsSuffice ? `${amount / size}${name}` : spell(amount, ENGLISH);
}

/** Decided after rounding, so that a return shown as 0% is never coloured as a loss. */
export function showsLoss(fraction: number | null | undefined): boolean {
  return roundPermille(fraction ?? 0) < 0;
}
