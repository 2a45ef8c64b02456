import type { Billing } from '../services/billing';
import type { ReminderScheduler } from '../services/reminderScheduler';
import type { Sharing } from '../services/sharing';
import { openNotebook, type Notebook, type NotebookServices } from './notebook';
import { createPurchases, type Purchases } from './purchases';
import { createReminderSync, type ReminderSync } from './reminderSync';

/** All that an entry point hands to the app. */
export type Services = NotebookServices & {
  billing: Billing;
  scheduler: ReminderScheduler;
  sharing: Sharing;
};

/** The running app: the open notebook and what works on it. */
export type Runtime = Pick<Services, 'scheduler' | 'sharing'> & {
  notebook: Notebook;
  purchases: Purchases;
  reminders: ReminderSync;
};

export async function openRuntime(services: Services): Promise<Runtime> {
  const { billing, scheduler, sharing } = services;
  const notebook = await openNotebook(services);
  return {
    notebook,
    scheduler,
    sharing,
    purchases: createPurchases(notebook, billing),
    reminders: createReminderSync(notebook, scheduler),
  };
}
