import { useState, type ReactNode } from 'react';
import { useNotebookState } from '../../context/RuntimeContext';
import { monthOf } from '../../domain/calendar';
import type { Day } from '../../domain/model';
import { useSalesByDay } from '../../hooks/useSalesByDay';
import { MonthGrid } from './MonthGrid';

type Props = { chosen?: Day; onPick: (day: Day) => void };

export function DatePicker({ chosen, onPick }: Props): ReactNode {
  const today = useNotebookState((state) => state.today);
  const sales = useSalesByDay();
  const [month, setMonth] = useState(monthOf(chosen ?? today));
  return (
    <MonthGrid month={month} chosen={chosen} sales={sales} onMonth={setMonth} onPick={onPick} />
  );
}
