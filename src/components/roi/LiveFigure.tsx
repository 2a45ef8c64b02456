import type { ReactNode } from 'react';
import { useDraft } from '../../context/CalculatorContext';
import type { Outcome } from '../../forms/scenarioDraft';
import { DASH } from '../../i18n/formats';
import type { ColorName } from '../../theme';
import { MINUS } from '../../utils/numberText';
import { Figure, type FigureProps } from '../ui/Figure';

export type Show = (outcome: Outcome) => string;

type Props = Omit<FigureProps, 'children'> & { show: Show; lossColor?: ColorName };

/** One figure that follows the draft by itself, so a move redraws nothing around it. */
export function LiveFigure({ show, color, lossColor = color, ...figure }: Props): ReactNode {
  const text = useDraft(({ outcome }) => (outcome ? show(outcome) : DASH));
  return (
    <Figure color={text.startsWith(MINUS) ? lossColor : color} {...figure}>
      {text}
    </Figure>
  );
}
