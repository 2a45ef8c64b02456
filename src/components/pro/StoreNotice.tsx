import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import { Banner } from '../ui/Banner';

const TONES = {
  unavailable: 'danger',
  timedOut: 'danger',
  refused: 'danger',
  pending: 'review',
  nothingToRestore: 'review',
  restored: 'action',
} as const;

export function StoreNotice(): ReactNode {
  const { t } = useWords();
  const { purchases } = useRuntime();
  const notice = useStore(purchases.store, (state) => state.notice);
  useEffect(() => purchases.clearNotice, [purchases]);
  return (
    notice && <Banner tone={TONES[notice]} text={t(`pro.notice.${notice}`)} testID="store-notice" />
  );
}
