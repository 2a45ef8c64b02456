import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCalculator, useDraft } from '../../context/CalculatorContext';
import { useFrame } from '../../context/FrameContext';
import { useWords } from '../../context/WordsContext';
import type { SliderField } from '../../domain/sliderStops';
import { FIELD_UNITS } from '../../forms/scenarioDraft';
import { layout, spacing, textWidth } from '../../theme';
import { AppText } from '../ui/AppText';
import { StopSlider } from '../ui/StopSlider';
import { DraftNote, DraftField } from './DraftField';
import { LiveFigure, type Readout } from './LiveFigure';

type Props = { field: SliderField; stops: readonly number[]; explain: Readout };

const FIELD_WIDTH = 150;
const LEAST_EXPLANATION_WIDTH = 120;
const LEAST_LABEL_WIDTH = 80;

function DraftSlider({ field, stops }: Omit<Props, 'explain'>): ReactNode {
  const { t, money } = useWords();
  const { draft } = useCalculator();
  const [held, setHeld] = useState<number | null>(null);
  const value = useDraft(({ figures }) => held ?? figures[field]);
  const spoken = {
    amount: money,
    percent: (pct: number) => `${pct}%`,
    months: (count: number) => t('roi.months', { count }),
  }[FIELD_UNITS[field]];
  return (
    <StopSlider
      label={t(`roi.field.${field}`)}
      stops={stops}
      value={value}
      valueText={spoken(value)}
      onChange={(stop) => draft.set({ [field]: stop })}
      onHold={setHeld}
    />
  );
}

export function SliderRow({ field, stops, explain }: Props): ReactNode {
  const { t, money } = useWords();
  const { property } = useCalculator();
  const { card } = useFrame();
  const widestField = Math.max(
    FIELD_WIDTH,
    textWidth(money(property.appraisedValue * 2), 'strong') + 2 * (spacing.md + 2),
  );
  const beside = card - widestField - spacing.sm;
  const roomy = beside >= LEAST_EXPLANATION_WIDTH;
  const explanation = (
    <LiveFigure variant="caption" color="secondary" room={roomy ? beside : card} {...explain} />
  );
  return (
    <View>
      <View style={layout.wrap}>
        <View style={styles.label}>
          <AppText variant="bodyBold" numberOfLines={2}>
            {t(`roi.field.${field}`)}
          </AppText>
          {roomy && explanation}
        </View>
        <DraftField
          field={field}
          look="figure"
          style={{ minWidth: FIELD_UNITS[field] === 'amount' || roomy ? widestField : FIELD_WIDTH }}
        />
      </View>
      {!roomy && explanation}
      <DraftSlider field={field} stops={stops} />
      {/* Below the slider, which must stay put when a drag clears the error. */}
      <DraftNote field={field} />
    </View>
  );
}

const styles = StyleSheet.create({ label: { flexGrow: 1, flexBasis: LEAST_LABEL_WIDTH } });
