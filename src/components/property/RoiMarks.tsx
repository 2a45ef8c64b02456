import type { ReactNode } from 'react';
import { useWords } from '../../context/WordsContext';
import type { SavedRoi } from '../../domain/scenario';
import { Tag } from '../ui/Tag';

export function RoiMarks({ saved }: { saved: SavedRoi | null }): ReactNode {
  const { t } = useWords();
  return saved?.marks.map((mark) => <Tag key={mark} tone="review" label={t(`roi.mark.${mark}`)} />);
}
