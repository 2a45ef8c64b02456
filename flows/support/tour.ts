import type { Translate } from '../../src/i18n';
import type { Phone } from './phone';

type Options = { t: Translate; id: string; pro: boolean; see: (name: string) => Promise<unknown> };

/** Walks from the list through every screen and sheet, stopping at each. */
export async function tour(phone: Phone, { t, id, pro, see }: Options) {
  const close = () => phone.tap(t('common.close'));
  const back = () => phone.tap(t('common.back'));
  async function peek(button: string | RegExp, name: string) {
    await phone.tap(button);
    await see(name);
    await close();
  }

  await see('list');
  await peek(t('sort.current', { name: t('sort.deadline.name') }), 'sort');
  await phone.tap(t('calendar.title'));
  await see('calendar-empty-day');
  await phone.tap(new RegExp(t('calendar.nextSale', { day: '' })));
  await see('calendar');
  await back();
  await phone.tap(t('settings.title'));
  await see('settings');
  await peek(new RegExp(t('edit.dropRate')), 'setting');

  await phone.open(`property/${id}`);
  await see('detail');
  await phone.tap(t('round.title'));
  await phone.choose(t('round.weeks', { count: 5 }));
  await see('failed-round');
  await peek(t('calendar.pick'), 'date-picker');
  await see('discard');
  await phone.tap(t('discard.confirm'));
  await peek(t('steps.undo'), 'undo');
  await peek(t('detail.delete'), 'delete');
  await peek(t('edit.title'), 'edit');

  await phone.id('open-roi').click();
  await see('roi');
  await phone.id('rate-advice').getByRole('button').first().click();
  await see('typical-rates');
  await close();
  await back();

  await phone.id('open-rights').click();
  await see('rights');
  await phone.id('right-row').first().click();
  await see('right-editor');
  await close();
  await back();

  await phone.id('open-checklist').click();
  await see('checklist');
  await peek(t('checklist.add'), 'item-editor');
  await back();

  await phone.tap(t('compare.title'));
  if (!pro) return see('pro');
  const unchosen = phone.page.getByRole('dialog').getByRole('checkbox', { checked: false }).first();
  await unchosen.click();
  await unchosen.click();
  await see('compare-picker');
  await phone.tap(t('compare.title'));
  await see('compare');
}
