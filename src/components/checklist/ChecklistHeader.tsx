import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNotebookState } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import { checklistProgress } from '../../domain/checklist';
import type { Property } from '../../domain/model';
import { layout, spacing } from '../../theme';
import { Header } from '../layout/Header';
import { DDayTag } from '../property/DDayTag';
import { AppText } from '../ui/AppText';
import { Meter } from '../ui/Meter';

export function ChecklistHeader({ property }: { property: Property }): ReactNode {
  const { t, date } = useWords();
  const today = useNotebookState((state) => state.today);
  const { saleDate } = property;
  const { done, total } = checklistProgress(property.checklist);

  function outlook(left: number): string {
    if (left === 0) return t('checklist.allDone');
    return saleDate && saleDate >= today
      ? t('checklist.leftBefore', { left, day: date(saleDate, 'weekdayDay') })
      : t('checklist.left', { left });
  }

  return (
    <Header
      title={t('checklist.title')}
      subtitle={property.caseNumber}
      actions={<DDayTag saleDate={saleDate} />}
    >
      <View style={styles.progress}>
        <View style={layout.spread}>
          <AppText
            variant="display"
            color="onDark"
            maxFontSizeMultiplier={1}
            testID="checklist-progress"
          >
            {t('checklist.progress', { done, total })}
          </AppText>
          <AppText variant="small" color="onDarkSecondary">
            {outlook(total - done)}
          </AppText>
        </View>
        <Meter
          role="progressbar"
          aria-label={t('checklist.title')}
          aria-valuemin={0}
          aria-valuemax={total}
          aria-valuenow={done}
          share={done / total}
          color="gold"
          track="tileLine"
        />
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.xs, paddingBottom: spacing.xs } });
