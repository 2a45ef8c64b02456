import type { ReactNode } from 'react';
import { useDraft } from '../../context/CalculatorContext';
import type { DraftState, Outcome } from '../../forms/scenarioDraft';
import { DASH } from '../../i18n/formats';
import { fittingSize, type ColorName } from '../../theme';
import { MINUS } from '../../utils/numberText';
import { Figure, type FigureProps } from '../ui/Figure';

export type Readout<T = number> = { pick: (outcome: Outcome) => T; format: (value: T) => string };

type Props<T> = Pick<FigureProps, 'variant' | 'color' | 'room' | 'style' | 'testID'> &
  Readout<T> & { lossColor?: ColorName };
type Shown = { text: string; loss?: boolean; fontSize?: number };
type Reader = (state: DraftState) => Shown;

/** Formats and fits only when the value has changed. */
function readerOf<T>({ pick, format, variant = 'body', room }: Props<T>): Reader {
  let last: (Shown & { value: T }) | undefined;
  return ({ outcome }) => {
    if (!outcome) return { text: DASH };
    const value = pick(outcome);
    if (!last || last.value !== value) {
      const text = format(value);
      last = {
        value,
        text,
        loss: text.startsWith(MINUS),
        fontSize: fittingSize(text, variant, room),
      };
    }
    return last;
  };
}

function Characters({ select }: { select: (state: DraftState) => string }): string {
  return useDraft(select);
}

/** Follows the draft by itself. A move redraws its characters, and its style only if that changes. */
export function LiveFigure<T>(props: Props<T>): ReactNode {
  const { variant, color, lossColor = color, style, testID } = props;
  const read = readerOf(props);
  const loss = useDraft((state) => read(state).loss);
  const fontSize = useDraft((state) => read(state).fontSize);
  return (
    <Figure
      variant={variant}
      color={loss ? lossColor : color}
      style={[style, !!fontSize && { fontSize }]}
      testID={testID}
    >
      <Characters select={(state) => read(state).text} />
    </Figure>
  );
}
