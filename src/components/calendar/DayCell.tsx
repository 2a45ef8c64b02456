import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../context/WordsContext';
import { PROPERTY_TYPES, type Day, type Property } from '../../domain/model';
import { colors, layout, radius } from '../../theme';
import { AppText } from '../ui/AppText';
import { Dot } from '../ui/Dot';
import { Tappable } from '../ui/Tappable';

type Props = {
  day: Day;
  sales?: readonly Property[];
  isToday: boolean;
  chosen: boolean;
  onPick: (day: Day) => void;
};

export const DayCell = memo(function DayCell({
  day,
  sales = [],
  isToday,
  chosen,
  onPick,
}: Props): ReactNode {
  const { t, date } = useWords();
  const spoken = [
    isToday && t('calendar.today'),
    date(day, 'spoken'),
    sales.length ? t('calendar.sales', { count: sales.length }) : t('calendar.noSales'),
  ];
  const calmInk = isToday ? 'action' : 'text';
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onPick(day)}
      style={styles.cell}
      testID={`day-${day}`}
    >
      <View
        style={[layout.centered, styles.number, isToday && styles.today, chosen && styles.chosen]}
      >
        <AppText
          variant={isToday || chosen ? 'strong' : 'input'}
          color={chosen ? 'onDark' : calmInk}
          maxFontSizeMultiplier={1.3}
        >
          {Number(day.slice(-2))}
        </AppText>
      </View>
      <View style={styles.dots} testID="dots">
        {PROPERTY_TYPES.map(
          (type) =>
            sales.some((sale) => sale.type === type) && <Dot key={type} size={6} color={type} />,
        )}
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, minWidth: 0, alignItems: 'center', gap: 2 },
  number: {
    width: 34,
    height: 34,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.clear,
  },
  today: { borderColor: colors.action },
  chosen: { backgroundColor: colors.action },
  dots: { flexDirection: 'row', gap: 2 },
});
