import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../context/WordsContext';
import type { Property } from '../../domain/model';
import { currentMinBid } from '../../domain/priceSteps';
import { withFailedRound } from '../../domain/rounds';
import { layout } from '../../theme';
import { AppText } from '../ui/AppText';
import { Highlight } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Icon } from '../ui/Icon';

type Props = { property: Property; noticeMinBid: number | null };

export function RoundChange({ property, noticeMinBid }: Props): ReactNode {
  const { t, money, discount } = useWords();
  const next = withFailedRound(property, { saleDate: null, noticeMinBid });
  const minBid = currentMinBid(next);
  const off = discount(minBid, property.appraisedValue);
  return (
    <Highlight style={layout.spread} testID="round-change">
      <View>
        <AppText variant="caption" color="secondary">
          {t('steps.round', { round: property.failedRounds })}
        </AppText>
        <Figure color="secondary" style={styles.old}>
          {money(currentMinBid(property))}
        </Figure>
      </View>
      <Icon name="arrow-forward" color="action" />
      <View>
        <AppText
          variant="caption"
          color="secondary"
        >{`${t('steps.round', { round: next.failedRounds })} · ${off}`}</AppText>
        <Figure variant="heading">{money(minBid)}</Figure>
      </View>
    </Highlight>
  );
}

const styles = StyleSheet.create({ old: { textDecorationLine: 'line-through' } });
