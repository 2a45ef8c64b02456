import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import type { Property } from '../../domain/model';
import { planReminders } from '../../domain/reminderPlan';
import { Footnote } from '../ui/Footnote';

export function NextReminder({ property }: { property: Property }): ReactNode {
  const { t, instant } = useWords();
  const { notebook, reminders } = useRuntime();
  // The whole state, which is renewed on each return to the app, when a reminder may have passed.
  const { settings } = useStore(notebook.store);
  const { permission, coveredUntil } = useStore(reminders.store);
  const [next] = planReminders([property], settings.reminderOffsets, notebook.now());
  if (!next || permission !== 'granted') return null;
  const isSet = property.reminders.some(
    ({ fireAt, osNotificationId }) => fireAt === next.fireAt && osNotificationId,
  );
  if (!isSet && !coveredUntil) return null;
  return (
    <Footnote
      icon="notifications-outline"
      text={t(isSet ? 'reminders.next' : 'reminders.nextWaiting', {
        when: instant(next.fireAt, 'weekdayTime'),
      })}
    />
  );
}
