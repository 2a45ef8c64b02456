import { use, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useNotebookState } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import { daysUntil } from '../../domain/days';
import { DEFAULT_SALE_TIME } from '../../domain/defaults';
import type { Day } from '../../domain/model';
import { layout } from '../../theme';
import { parseDateText, parseTimeText } from '../../utils/dateText';
import { DatePicker } from '../calendar/DatePicker';
import { Field, type FieldBinding } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { RevealContext } from '../ui/ScrollBody';
import { DateField } from './DateField';
import { maskTyped, TIME_MASK } from './masks';

type Props = { label: string; day: FieldBinding; time: FieldBinding };

export function SaleDateFields({ label, day, time }: Props): ReactNode {
  const { t, date } = useWords();
  const today = useNotebookState((state) => state.today);
  const [picking, setPicking] = useState(false);
  const reveal = use(RevealContext);
  const frame = useRef<View>(null);
  const parsed = parseDateText(day.value);
  const chosen = parsed.ok ? parsed.date : undefined;

  function describe(saleDay: Day): string {
    const weekday = date(saleDay, 'weekday');
    const days = daysUntil(saleDay, today);
    if (days === 0) return t('sale.isToday', { weekday });
    return t(days > 0 ? 'sale.inDays' : 'sale.daysAgo', { weekday, count: Math.abs(days) });
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    setPicking(!picking);
  }

  function pick(picked: Day): void {
    day.onChangeText(picked);
    setPicking(false);
  }

  return (
    <View ref={frame} collapsable={false} style={layout.stack}>
      <View style={layout.pair}>
        <DateField
          {...day}
          label={label}
          hint={chosen && describe(chosen)}
          onTime={time.onChangeText}
          after={
            <IconButton
              icon="calendar-outline"
              color="action"
              label={t('calendar.pick')}
              aria-expanded={picking}
              onPress={togglePicker}
            />
          }
          style={styles.day}
        />
        <Field
          {...time}
          label={t('sale.time')}
          inputMode="numeric"
          placeholder={DEFAULT_SALE_TIME}
          selectTextOnFocus

          onChangeText={(text) => time.onChangeText(maskTyped(time.value, text, TIME_MASK))}
          onSettle={() => {
            time.onChangeText(parseTimeText(time.value) ?? time.value);
            time.onSettle?.();
          }}
          style={styles.time}
        />
      </View>
      {/* In place and not in a sheet, since these fields may be in a sheet themselves. */}
      {picking && (
        <View onLayout={() => frame.current && reveal?.(frame.current)}>
          <DatePicker chosen={chosen} onPick={pick} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ day: { flex: 3, minWidth: 168 }, time: { flex: 2 } });
