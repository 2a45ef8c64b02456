import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNotebookState } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import { addMonths, monthWeeks, type Month } from '../../domain/calendar';
import type { Day, Property } from '../../domain/model';
import { layout, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { DayCell } from './DayCell';

type Props = {
  month: Month;
  chosen?: Day;
  sales: ReadonlyMap<Day, Property[]>;
  onMonth: (month: Month) => void;
  onPick: (day: Day) => void;
};

export function MonthGrid({ month, chosen, sales, onMonth, onPick }: Props): ReactNode {
  const { t, date, weekdays } = useWords();
  const today = useNotebookState((state) => state.today);
  const title = date(month, 'monthYear');
  return (
    <Card variant="rows" style={styles.card}>
      <View style={layout.row}>
        <IconButton
          icon="chevron-back"
          label={t('calendar.previous')}
          onPress={() => onMonth(addMonths(month, -1))}
        />
        <AppText
          variant="heading"
          aria-live="polite"
          style={[layout.fill, layout.centeredText]}
          testID="month-title"
        >
          {title}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('calendar.next')}
          onPress={() => onMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.weekdays} aria-hidden>
        {weekdays.map((name) => (
          <AppText
            key={name}
            variant="tag"
            color="secondary"
            maxFontSizeMultiplier={1.3}
            style={[layout.fill, layout.centeredText]}
          >
            {name}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label={title}>
        {monthWeeks(month).map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((day, column) =>
              day ? (
                <DayCell
                  key={column}
                  day={day}
                  sales={sales.get(day)}
                  isToday={day === today}
                  chosen={day === chosen}
                  onPick={onPick}
                />
              ) : (
                <View key={column} style={layout.fill} />
              ),
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs },
  weekdays: { flexDirection: 'row', paddingBottom: spacing.sm },
  week: { flexDirection: 'row', height: 46 },
});
