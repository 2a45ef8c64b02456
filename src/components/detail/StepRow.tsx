import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../context/WordsContext';
import type { Property } from '../../domain/model';
import type { PriceStep } from '../../domain/priceSteps';
import { colors, layout, radius, spacing } from '../../theme';
import { STAGE_COLORS } from '../property/MiniSteps';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Figure } from '../ui/Figure';
import { Meter } from '../ui/Meter';

type Props = { property: Property; step: PriceStep; onClearNotice: () => void };

export function StepRow({ property, step, onClearNotice }: Props): ReactNode {
  const { t, money, percent, date } = useWords();
  const { round, stage, source } = step;
  const current = stage === 'current';
  const share = step.minBid / property.appraisedValue;
  const status = [
    round <= property.failedRounds + 1 && t(`steps.${stage}`),
    step.saleDate && date(step.saleDate, 'day'),
  ];
  return (
    <View style={[styles.row, current && styles.current]} testID={`step-${round}`}>
      <View style={layout.spread}>
        <View style={layout.row}>
          <AppText variant="bodyBold">{t('steps.round', { round })}</AppText>
          <AppText variant={current ? 'tag' : 'caption'} color={current ? 'action' : 'secondary'}>
            {status.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <Figure
          variant={current ? 'bodyBold' : 'body'}
          color={stage === 'ahead' ? 'secondary' : 'text'}
          style={layout.atEnd}
        >
          {money(step.minBid)}
        </Figure>
      </View>
      <View style={layout.row}>
        <Meter share={share} color={STAGE_COLORS[stage]} style={styles.meter} />
        <AppText
          variant="caption"
          color="secondary"
          style={styles.source}
        >{`${t(`price.source.${source}`)} · ${percent(share)}`}</AppText>
      </View>
      {source === 'notice' && (
        <Button
          variant="link"
          icon="close-circle-outline"
          label={t('price.clearNotice')}
          onPress={onClearNotice}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, padding: spacing.sm, marginHorizontal: -spacing.sm, borderRadius: radius.field },
  current: { backgroundColor: colors.actionWash },
  meter: { width: '52%' },
  source: { flex: 1, textAlign: 'right' },
  clear: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
});
