import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../context/WordsContext';
import type { Column, ComparisonRow } from '../../domain/comparison';
import type { Words } from '../../i18n';
import { verdictWords } from '../../i18n/rightsWording';
import { colors, layout, radius, spacing } from '../../theme';
import { showsLoss } from '../../utils/numberText';
import { RoiMarks } from '../property/RoiMarks';
import { CautionTag } from '../rights/SafetyFlag';
import { AppText } from '../ui/AppText';

type Props = { column: Column; row: ComparisonRow; best: boolean };

function cellText({ t, money, percent, roi }: Words, column: Column, row: ComparisonRow): string {
  switch (row) {
    case 'appraisal':
      return money(column.property.appraisedValue);
    case 'minBid':
      return money(column.minBid);
    case 'discount':
      return percent(column.discount);
    case 'bidRatio':
      return percent(column.bidRatio) + (column.saved ? '' : '*');
    case 'roi':
      return roi(column.saved?.roi);
    case 'flag':
      return verdictWords(t, column.judgement);
  }
}

export function CompareCell({ column, row, best }: Props): ReactNode {
  const words = useWords();
  const text = cellText(words, column, row);
  const calmInk = best ? 'action' : 'text';
  return (
    <View
      style={[layout.fill, layout.centered, styles.cell, best && styles.best]}
      testID={best ? 'best-cell' : 'cell'}
    >
      <View
        accessible
        role="group"
        aria-label={words.t(best ? 'compare.bestCell' : 'compare.cell', {
          caseNumber: column.property.caseNumber,
          text,
        })}
      >
        <AppText
          variant={best ? 'label' : 'small'}
          color={row === 'roi' && showsLoss(column.saved?.roi) ? 'danger' : calmInk}
          style={layout.centeredText}
        >
          {text}
        </AppText>
      </View>
      {row === 'roi' && <RoiMarks saved={column.saved} />}
      {row === 'flag' && <CautionTag judgement={column.judgement} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  best: { borderColor: colors.action, backgroundColor: colors.actionWash },
});
