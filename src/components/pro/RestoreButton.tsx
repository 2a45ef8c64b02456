import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import { Button } from '../ui/Button';

export function RestoreButton(): ReactNode {
  const { t } = useWords();
  const { purchases } = useRuntime();
  const busy = useStore(purchases.store, (state) => state.busy);
  return (
    <Button
      variant="quiet"
      label={t('pro.restore')}
      busy={busy === 'restore'}
      disabled={!!busy}
      onPress={purchases.restore}
    />
  );
}
