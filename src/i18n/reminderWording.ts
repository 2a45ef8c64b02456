import { currentMinBid } from '../domain/priceSteps';
import type { ReminderWording } from '../state/reminderSync';
import type { Words } from './index';

export function reminderWording({ t, dDay, date, money }: Words): ReminderWording {
  return {
    channelName: t('reminders.channel'),
    describe: (property, offsetDays) => ({
      title: `${dDay(offsetDays)} · ${property.caseNumber}`,
      body: [
        property.saleDate && date(property.saleDate, 'weekdayTime'),
        property.venue,
        `${t('price.minBid')} ${money(currentMinBid(property))}`,
      ]
        .filter(Boolean)
        .join(' · '),
    }),
  };
}
