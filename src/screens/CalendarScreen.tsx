import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ListRenderItem } from 'react-native';
import { MonthGrid } from '../components/calendar/MonthGrid';
import { Header } from '../components/layout/Header';
import { Screen } from '../components/layout/Screen';
import { CardGap } from '../components/property/CardGap';
import { PropertyCard } from '../components/property/PropertyCard';
import { PropertyList } from '../components/property/PropertyList';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { GroupTitle } from '../components/ui/Group';
import { IconRow } from '../components/ui/IconRow';
import { useNotebookState } from '../context/RuntimeContext';
import { useWords } from '../context/WordsContext';
import { countSalesIn, monthOf, nextSaleDay } from '../domain/calendar';
import { sortProperties } from '../domain/listing';
import type { Day, Property } from '../domain/model';
import { useSalesByDay } from '../hooks/useSalesByDay';
import { layout, spacing } from '../theme';

const renderCard: ListRenderItem<Property> = ({ item }) => <PropertyCard property={item} />;

export default function CalendarScreen(): ReactNode {
  const { t, date } = useWords();
  const today = useNotebookState((state) => state.today);
  const sales = useSalesByDay();
  const [chosen, setChosen] = useState(today);
  const [month, setMonth] = useState(monthOf(today));
  const byTime = useMemo(
    () => sortProperties(sales.get(chosen) ?? [], 'deadline', chosen),
    [sales, chosen],
  );
  const next = nextSaleDay(sales.keys(), chosen, today);

  function goTo(day: Day): void {
    setChosen(day);
    setMonth(monthOf(day));
  }

  return (
    <Screen
      header={
        <Header
          title={t('calendar.title')}
          subtitle={t('calendar.inMonth', {
            count: countSalesIn(month, sales),
            month: date(month, 'month'),
          })}
          actions={
            <Button variant="glass" label={t('calendar.today')} onPress={() => goTo(today)} />
          }
        />
      }
    >
      <PropertyList
        data={byTime}
        renderItem={renderCard}
        initialNumToRender={2}
        windowSize={3}
        ItemSeparatorComponent={CardGap}
        ListHeaderComponent={
          <View style={[layout.stack, styles.top]}>
            <MonthGrid
              month={month}
              chosen={chosen}
              sales={sales}
              onMonth={setMonth}
              onPick={setChosen}
            />
            <GroupTitle title={date(chosen, 'long')} />
          </View>
        }
        ListEmptyComponent={
          <Card>
            <IconRow
              icon="calendar-clear-outline"
              tone="neutral"
              title={t('calendar.noSales')}
              note={next ? undefined : t('calendar.noneLater')}
            />
            {!!next && (
              <Button
                variant="pill"
                label={t('calendar.nextSale', { day: date(next, 'weekdayDay') })}
                onPress={() => goTo(next)}
              />
            )}
          </Card>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingVertical: spacing.md },
});
