import type { ReactNode } from 'react';
import { useDraft } from '../../context/CalculatorContext';
import type { DraftState, Outcome } from '../../forms/scenarioDraft';
import { DASH } from '../../i18n/formats';
import { fittingSize, type ColorName } from '../../theme';
import { MINUS } from '../../utils/numberText';
import { Figure, type FigureProps } from '../ui/Figure';

export type Readout<T = number> = { pick: (outcome: Outcome) => T; format: (value: T) => string };

type Props<T> = Omit<FigureProps, 'children'> & Readout<T> & { lossColor?: ColorName };
type Reader = (state: DraftState) => string;

/** Formats only when the value has changed. */
function readerOf<T>({ pick, format }: Readout<T>): Reader {
  let last: { value: T; text: string } | undefined;
  return ({ outcome }) => {
    if (!outcome) return DASH;
    const value = pick(outcome);
    if (!last || last.value !== value) last = { value, text: format(value) };
    return last.text;
  };
}

function Characters({ read }: { read: Reader }): string {
  return useDraft(read);
}

/** Follows the draft by itself. A move redraws its characters, and its frame only when that changes. */
export function LiveFigure<T>({
  pick,
  format,
  color,
  lossColor = color,
  variant = 'body',
  room,
  style,
  ...figure
}: Props<T>): ReactNode {
  const read = readerOf({ pick, format });
  const ink = useDraft((state) => (read(state).startsWith(MINUS) ? lossColor : color));
  const fontSize = useDraft((state) => fittingSize(read(state), variant, room));
  return (
    <Figure variant={variant} color={ink} style={[style, !!fontSize && { fontSize }]} {...figure}>
      <Characters read={read} />
    </Figure>
  );
}
