import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import { Banner } from '../ui/Banner';

export function ReminderTrouble(): ReactNode {
  const { t } = useWords();
  const { reminders, scheduler } = useRuntime();
  const { permission, failed } = useStore(reminders.store);
  if (permission === 'denied') {
    return (
      <Banner
        text={t('reminders.off')}
        action={{ label: t('reminders.openSettings'), onPress: scheduler.openSystemSettings }}
      />
    );
  }
  return (
    failed && (
      <Banner
        text={t('reminders.failed')}
        action={{ label: t('common.retry'), onPress: reminders.refresh }}
      />
    )
  );
}
