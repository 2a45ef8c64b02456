import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../context/RuntimeContext';
import { useWords } from '../context/WordsContext';
import { msUntilTomorrow } from '../domain/days';
import { reminderWording } from '../i18n/reminderWording';
import { refreshToday } from '../state/notebook';

/** Keeps the day, the entitlement, the reminders and failed writes up to date. */
export function useUpkeep(): void {
  const { notebook, purchases, reminders } = useRuntime();
  const words = useWords();

  useEffect(() => reminders.start(reminderWording(words)), [reminders, words]);

  useEffect(() => {
    let midnight: ReturnType<typeof setTimeout>;
    function turnDay(): void {
      clearTimeout(midnight);
      refreshToday(notebook);
      midnight = setTimeout(turnDay, msUntilTomorrow(notebook.now()));
    }
    turnDay();
    void purchases.check();
    const returning = AppState.addEventListener('change', (state) => {
      notebook.writes.retry();
      if (state !== 'active') return;
      turnDay();
      void purchases.check();
      void reminders.refresh();
    });
    return () => {
      clearTimeout(midnight);
      returning.remove();
    };
  }, [notebook, purchases, reminders]);
}
