import { useState, type ReactNode } from 'react';
import { useNotebookState } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import { monthOf } from '../../domain/calendar';
import type { Day } from '../../domain/model';
import { useSalesByDay } from '../../hooks/useSalesByDay';
import { ScrollBody } from '../ui/ScrollBody';
import { Sheet } from '../ui/Sheet';
import { MonthGrid } from './MonthGrid';

type Props = { chosen?: Day; onPick: (day: Day) => void; onClose: () => void };

export function DatePickerSheet({ chosen, onPick, onClose }: Props): ReactNode {
  const { t } = useWords();
  const today = useNotebookState((state) => state.today);
  const sales = useSalesByDay();
  const [month, setMonth] = useState(monthOf(chosen ?? today));

  function pick(day: Day): void {
    onPick(day);
    onClose();
  }

  return (
    <Sheet title={t('calendar.pick')} onClose={onClose}>
      <ScrollBody>
        <MonthGrid month={month} chosen={chosen} sales={sales} onMonth={setMonth} onPick={pick} />
      </ScrollBody>
    </Sheet>
  );
}
