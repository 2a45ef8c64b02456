import { storedEntries, type Contents } from '../../dev/storedEntries';
import { openNotebook } from '../../src/state/notebook';
import { createFaultyDisk, type FaultyDisk } from './faultyDisk';
import { createGate, type Gate } from './gate';
import { alarmSystem, startReminders, type ReminderApp } from './reminderApp';

type RunningApp = ReminderApp & { diskGate: Gate };

export type UnreliablePhone = {
  disk: FaultyDisk;
  app: RunningApp;
  /** Kills the app once `landing` of the stalled calls have taken effect, and starts it again. */
  relaunch(landing: number): Promise<void>;
  passHours(hours: number): void;
};

const HOUR_MS = 3_600_000;

/** The real store, storage and reconciler, over a disk and a scheduler that fail on command. */
export async function switchOn(contents: Contents): Promise<UnreliablePhone> {
  const disk = createFaultyDisk(storedEntries(contents));
  const system = alarmSystem();
  let now = new Date(2027, 0, 7, 12);
  let idsGiven = 0;

  async function launchApp(): Promise<RunningApp> {
    const diskGate = createGate();
    const storage = disk.mount();
    const notebook = await openNotebook({
      storage: { ...storage, setItem: diskGate.through(storage.setItem) },
      // Counted, so that a seed replays exactly.
      newId: () => `id${(idsGiven += 1)}`,
      now: () => now,
    });
    return { ...startReminders(notebook, system), diskGate };
  }

  const phone: UnreliablePhone = {
    disk,
    app: await launchApp(),
    async relaunch(landing) {
      phone.app.stop();
      phone.app.diskGate.kill(landing);
      phone.app.schedulerGate.kill(landing);
      phone.app = await launchApp();
    },
    passHours(hours) {
      now = new Date(now.getTime() + hours * HOUR_MS);
      const pending = system.getState().pending.filter(({ fireAt }) => new Date(fireAt) > now);
      system.setState({ pending });
    },
  };
  return phone;
}
