import moment from 'moment';
import 'moment/locale/ko';
import type { Day, Instant, WallClock } from '../domain/model';
import { discountOf } from '../domain/priceSteps';
import {
  englishWords,
  koreanWords,
  moneyText,
  percentText,
  roundPermille,
} from '../utils/numberText';
import type { en } from './en';
import type { Language, Translate } from './index';

// Importing a locale makes it the global one.
moment.locale('en');

export const DASH = '—';

const MOST_ANNUALIZED = 9.99;
const MOST_ROI = 99.99;

type DateStyle = keyof typeof en.dateStyle;

/** Figures and dates as the user reads them. A missing figure is a dash. */
export type Formats = {
  money(amount: number | null | undefined): string;
  inWords(amount: number): string;
  percent(fraction: number): string;
  /** "36% off". */
  discount(minBid: number, appraisedValue: number): string;
  roi(fraction: number | null | undefined): string;
  annualized(fraction: number | null | undefined): string;
  date(date: Day | WallClock, style: DateStyle): string;
  instant(instant: Instant, style: DateStyle): string;
  dDay(daysLeft: number): string;
  /** Short names, from Sunday. */
  weekdays: string[];
};

export function createFormats(t: Translate, language: Language, currencyLabel: string): Formats {
  const upTo =
    (most: number): Formats['roi'] =>
    (fraction) => {
      if (fraction == null) return DASH;
      const beyond = roundPermille(fraction) > roundPermille(most);
      return beyond ? t('roi.over', { percent: percentText(most) }) : percentText(fraction);
    };
  const patterns = t('dateStyle', { returnObjects: true });
  const styled = (date: moment.Moment, style: DateStyle): string =>
    date.locale(language).format(patterns[style]);
  return {
    money: (amount) => (amount == null ? DASH : moneyText(amount, currencyLabel)),
    inWords: language === 'ko' ? koreanWords : englishWords,
    percent: percentText,
    discount: (minBid, appraisedValue) =>
      t('price.off', { percent: percentText(discountOf(minBid, appraisedValue)) }),
    roi: upTo(MOST_ROI),
    annualized: upTo(MOST_ANNUALIZED),
    date: (date, style) => styled(moment.utc(date), style),
    instant: (instant, style) => styled(moment(instant), style),
    weekdays: moment.localeData(language).weekdaysShort(),
    dDay(daysLeft) {
      if (daysLeft < 0) return t('sale.ended');
      return daysLeft === 0 ? t('sale.dDay') : t('sale.dMinus', { days: daysLeft });
    },
  };
}
