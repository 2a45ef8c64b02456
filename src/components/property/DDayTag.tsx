import { memo, type ReactNode } from 'react';
import { useNotebookState } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import { daysUntil } from '../../domain/days';
import { SOON_DAYS } from '../../domain/listing';
import type { WallClock } from '../../domain/model';
import type { Tone } from '../../theme';
import { Tag } from '../ui/Tag';

function toneOf(daysLeft: number): Tone {
  if (daysLeft < 0) return 'neutral';
  if (daysLeft <= 1) return 'urgent';
  return daysLeft <= SOON_DAYS ? 'gold' : 'navy';
}

export const DDayTag = memo(function DDayTag({
  saleDate,
}: {
  saleDate: WallClock | null;
}): ReactNode {
  const { dDay } = useWords();
  const today = useNotebookState((state) => state.today);
  if (!saleDate) return null;
  const daysLeft = daysUntil(saleDate, today);
  return <Tag tone={toneOf(daysLeft)} label={dDay(daysLeft)} testID="d-day" />;
});
