import { foldText } from './plainText';

export type ParsedDecimal =
  | { ok: true; value: number }
  | { ok: false; reason: 'empty' | 'unreadable' | 'ambiguous' | 'tooPrecise' };

const DECIMAL = /^([+\-−]?)(\d*)(?:([.,])(\d*))? ?(?:%|months?|개월|회)?$/;
const MAX_DECIMALS = 4;

/** Reads a rate or a count. A comma is a decimal mark here. */
export function parseDecimal(text: string): ParsedDecimal {
  const folded = foldText(text);
  if (!folded) return { ok: false, reason: 'empty' };
  const [, sign, whole = '', mark, decimals = ''] = DECIMAL.exec(folded) ?? [];
  if (!whole && !decimals) return { ok: false, reason: 'unreadable' };
  if (mark === ',' && /^\d00$/.test(decimals)) return { ok: false, reason: 'ambiguous' };
  if (/[1-9]/.test(decimals.slice(MAX_DECIMALS))) return { ok: false, reason: 'tooPrecise' };
  const size = Number(`0${whole}.${decimals}`);
  return { ok: true, value: sign && sign !== '+' ? 0 - size : size };
}
