import { makeFigures, makeProperty, makeRight } from '../../__tests__/support/builders';
import { MAX_AMOUNT, MAX_LENGTH } from '../../src/domain/limits';

const longest = (text: string, length: number = MAX_LENGTH.line) =>
  text.repeat(length).slice(0, length).trim();

/** The longest text, the largest amounts and every mark at once. */
export const extremeProperty = makeProperty({
  id: 'extreme',
  caseNumber: longest('2026타경90412 '),
  address: longest('서울특별시 영등포구 여의도동 International Finance Centre '),
  venue: longest('서울남부지방법원 경매법정 '),
  type: 'officetel',
  appraisedValue: MAX_AMOUNT,
  failedRounds: 1,
  rounds: [
    { saleDate: '2026-12-28T10:00', noticeMinBid: null },
    { saleDate: null, noticeMinBid: MAX_AMOUNT },
  ],
  saleDate: '2027-01-08T10:00',
  depositRatePct: 100,
  safetyOverride: true,
  rights: [
    makeRight({
      kind: 'provisional_registration',
      holder: longest('Gana Bank ', MAX_LENGTH.holder),
      amount: MAX_AMOUNT,
      status: 'assumed',
      isBaseRight: true,
    }),
    makeRight({ kind: 'lease', registeredOn: null, amount: MAX_AMOUNT, status: 'assumed' }),
    makeRight({ kind: 'lien' }),
  ],
  scenario: makeFigures({
    winningBid: MAX_AMOUNT - 1,
    ltvPct: 90,
    ratePct: 20,
    holdingMonths: 11,
    repairCost: MAX_AMOUNT,
    resalePrice: MAX_AMOUNT,
    otherCosts: MAX_AMOUNT,
  }),
});
