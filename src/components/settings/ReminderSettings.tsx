import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useNotebookState, useRuntime } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import { REMINDER_OFFSETS } from '../../domain/model';
import { setReminderOffset } from '../../state/settingsActions';
import { ReminderTrouble } from '../reminders/ReminderTrouble';
import { Footnote } from '../ui/Footnote';
import { Group, GroupTitle } from '../ui/Group';
import { Icon } from '../ui/Icon';
import { MenuRow } from '../ui/MenuRow';
import { SwitchRow } from '../ui/SwitchRow';

export function ReminderSettings(): ReactNode {
  const { t, dDay, instant } = useWords();
  const { notebook, reminders, scheduler } = useRuntime();
  const offsets = useNotebookState((state) => state.settings.reminderOffsets);
  const coveredUntil = useStore(reminders.store, (state) => state.coveredUntil);
  return (
    <>
      <GroupTitle title={t('reminders.title')} />
      <ReminderTrouble />
      <Group>
        {REMINDER_OFFSETS.map((offset) => (
          <SwitchRow
            key={offset}
            label={dDay(offset)}
            note={t(`reminders.offset.d${offset}`)}
            value={offsets.includes(offset)}
            onChange={(on) => setReminderOffset(notebook, offset, on)}
          />
        ))}
        {scheduler.openExactAlarmSettings && (
          <MenuRow
            label={t('reminders.exact')}
            note={t('reminders.exactNote')}
            onPress={scheduler.openExactAlarmSettings}
          >
            <Icon name="open-outline" color="secondary" />
          </MenuRow>
        )}
      </Group>
      {!!coveredUntil && (
        <Footnote text={t('reminders.coveredUntil', { date: instant(coveredUntil, 'full') })} />
      )}
    </>
  );
}
