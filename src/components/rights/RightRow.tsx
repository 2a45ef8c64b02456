import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../context/WordsContext';
import type { Right } from '../../domain/model';
import { colors, layout, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Dot } from '../ui/Dot';
import { Figure } from '../ui/Figure';
import { Tag } from '../ui/Tag';
import { Tappable } from '../ui/Tappable';

type Props = { right: Right; last: boolean; onEdit: (right: Right) => void };

export const RightRow = memo(function RightRow({ right, last, onEdit }: Props): ReactNode {
  const { t, money, date } = useWords();
  const assumed = right.status === 'assumed';
  const calmDot = right.isBaseRight ? 'navy' : 'muted';
  const facts = [
    right.registeredOn ? date(right.registeredOn, 'full') : t('rights.noDate'),
    right.holder,
  ];
  return (
    <Tappable onPress={() => onEdit(right)} style={styles.row} testID="right-row">
      <View style={styles.rail}>
        <Dot size={14} color={assumed ? 'review' : calmDot} />
        {!last && <View style={styles.line} />}
      </View>
      <View style={[layout.fill, layout.tightStack, !last && styles.spaced]}>
        <View style={layout.spread}>
          <View style={[layout.wrap, layout.shrink]}>
            <AppText variant="bodyBold">{t(`rights.kind.${right.kind}`)}</AppText>
            {right.isBaseRight && <Tag tone="navy" label={t('rights.base')} />}
          </View>
          <Tag tone={assumed ? 'review' : 'neutral'} label={t(`rights.status.${right.status}`)} />
        </View>
        <View style={layout.spread}>
          <AppText variant="small" color="secondary" style={layout.shrink}>
            {facts.filter(Boolean).join(' · ')}
          </AppText>
          {right.amount !== null && (
            <Figure variant="small" style={layout.atEnd}>
              {money(right.amount)}
            </Figure>
          )}
        </View>
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', paddingTop: spacing.xs },
  line: { flex: 1, width: 2, marginBottom: -spacing.xs, backgroundColor: colors.line },
  spaced: { paddingBottom: spacing.lg },
});
