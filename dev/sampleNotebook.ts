import { startingChecklist } from '../src/domain/checklist';
import { addDays } from '../src/domain/days';
import { DEFAULT_SETTINGS } from '../src/domain/defaults';
import type { Day, Property, PropertyFacts, ScenarioFigures } from '../src/domain/model';
import { startingScenario, withScenario } from '../src/domain/scenario';
import type { Language } from '../src/i18n';
import type { RightFacts } from '../src/state/rightActions';

type Sample = Pick<
  PropertyFacts,
  'caseNumber' | 'address' | 'type' | 'appraisedValue' | 'failedRounds' | 'venue'
> &
  Partial<Pick<Property, 'dropRatePct' | 'memo' | 'favorite'>> & {
    inDays: number | null;
    notice?: number;
    rights?: RightFacts[];
    /** A note for each fixed item that is done. */
    done?: (string | null)[];
    ownItem?: string;
    scenario?: Partial<ScenarioFigures>;
  };

const DAYS_BETWEEN_ROUNDS = 35;

function right(
  kind: RightFacts['kind'],
  holder: string,
  registeredOn: Day,
  millions: number,
  more?: Partial<RightFacts>,
): RightFacts {
  return {
    kind,
    holder,
    registeredOn,
    amount: millions * 1e6,
    status: 'extinguished',
    isBaseRight: false,
    ...more,
  };
}

function samples(say: (english: string, korean: string) => string): Sample[] {
  const base = (registeredOn: Day, millions: number): RightFacts =>
    right('mortgage', say('Gana Bank', '가나은행'), registeredOn, millions, { isBaseRight: true });
  const seizure = right('seizure', say('Dara Card', '다라카드'), '2025-01-13', 7);
  return [
    {
      caseNumber: '2026타경90412',
      address: say('Hanbit Apt 103-1204, Mapo-gu, Seoul', '서울 마포구 한빛아파트 103동 1204호'),
      type: 'apartment',
      appraisedValue: 620_000_000,
      failedRounds: 2,
      inDays: 4,
      venue: say('Seoul Western District Court', '서울서부지방법원'),
      favorite: true,
      memo: say(
        'South-facing, owner lives there. Two similar units sold for about 570M.',
        '남향, 소유자 거주. 같은 평형 두 건이 5억 7천 안팎에 거래됨.',
      ),
      rights: [base('2019-03-08', 384), seizure],
      done: [
        say('Damp mark on the north balcony.', '북쪽 발코니에 누수 흔적.'),
        say('Pull it again on the day.', '당일 아침에 다시 발급.'),
        null,
        say('60% at 4.5%, quote good for two months.', '60%, 연 4.5%. 견적은 두 달 유효.'),
      ],
      ownItem: say('Ask about unpaid building fees', '미납 관리비 확인'),
      scenario: {
        winningBid: 452_000_000,
        repairCost: 18_000_000,
        resalePrice: 560_000_000,
        otherCosts: 6_000_000,
      },
    },
    {
      caseNumber: '2026타경91877',
      address: say('Blue Harbor 1512, Yeonsu-gu, Incheon', '인천 연수구 블루하버 1512호'),
      type: 'officetel',
      appraisedValue: 245_000_000,
      dropRatePct: 30,
      failedRounds: 1,
      inDays: 7,
      venue: say('Incheon District Court', '인천지방법원'),
      rights: [
        right('lease', say('Tenant', '임차인'), '2021-05-14', 60, { status: 'assumed' }),
        base('2022-01-17', 144),
        seizure,
      ],
      done: [''],
      scenario: { winningBid: 186_000_000, acqTaxPct: 4.6, resalePrice: 255_000_000 },
    },
    {
      caseNumber: '2025타경90233 (2)',
      address: say('Garden Plaza 104, Bundang-gu, Seongnam', '성남 분당구 가든플라자 104호'),
      type: 'retail',
      appraisedValue: 880_000_000,
      dropRatePct: 30,
      failedRounds: 3,
      inDays: 19,
      venue: say('Seongnam Branch Court', '수원지방법원 성남지원'),
      rights: [base('2018-10-02', 720)],
    },
    {
      caseNumber: '2025타경93054',
      address: say(
        'Solbat Village 205-302, Gwonseon-gu, Suwon',
        '수원 권선구 솔밭마을 205동 302호',
      ),
      type: 'apartment',
      appraisedValue: 213_000_000,
      failedRounds: 4,
      notice: 87_245_000,
      inDays: 19,
      venue: say('Suwon District Court', '수원지방법원'),
      rights: [right('lease', say('Tenant', '임차인'), '2020-02-21', 95), base('2020-06-30', 96)],
    },
    {
      caseNumber: '2026타경92506',
      address: say('Lot 412-3, Seojong-myeon, Yangpyeong', '양평군 서종면 412-3'),
      type: 'land',
      appraisedValue: 158_400_000,
      dropRatePct: 30,
      failedRounds: 1,
      inDays: -2,
      venue: say('Yeoju Branch Court', '수원지방법원 여주지원'),
      favorite: true,
      memo: say('Check the road access.', '진입로 확인 필요.'),
    },
    {
      caseNumber: '2026타경94120',
      address: say('Riverside 101-1903, Gangdong-gu, Seoul', '서울 강동구 리버사이드 101동 1903호'),
      type: 'apartment',
      appraisedValue: 1_240_000_000,
      failedRounds: 0,
      inDays: null,
      venue: say('Seoul Eastern District Court', '서울동부지방법원'),
    },
  ];
}

function build(
  { inDays, notice, rights = [], done = [], ownItem, scenario, ...facts }: Sample,
  id: string,
  today: Day,
): Property {
  let children = 0;
  const newId = (): string => `${id}-${(children += 1)}`;
  const createdAt = `${today}T00:00:00.000Z`;
  const saleOn = (round: number): string | null =>
    inDays === null
      ? null
      : `${addDays(today, inDays - (facts.failedRounds - round) * DAYS_BETWEEN_ROUNDS)}T10:00`;
  const checklist = startingChecklist(id, newId).map((item, index) => ({
    ...item,
    done: typeof done[index] === 'string',
    note: done[index] ?? '',
  }));
  if (ownItem)
    checklist.push({
      id: newId(),
      propertyId: id,
      label: ownItem,
      builtIn: false,
      done: false,
      note: '',
      sortOrder: checklist.length,
    });
  const property: Property = {
    dropRatePct: 20,
    memo: '',
    favorite: false,
    ...facts,
    id,
    initialMinBid: facts.appraisedValue,
    depositRatePct: 10,
    safetyOverride: false,
    createdAt,
    updatedAt: createdAt,
    saleDate: saleOn(facts.failedRounds),
    rounds: [
      ...Array.from({ length: facts.failedRounds }, (_, round) => ({
        saleDate: saleOn(round),
        noticeMinBid: null,
      })),
      { saleDate: null, noticeMinBid: notice ?? null },
    ],
    rights: rights.map((each) => ({ ...each, id: newId(), propertyId: id })),
    checklist,
    scenario: null,
    reminders: [],
  };
  return scenario
    ? withScenario(
        property,
        { ...startingScenario(property, DEFAULT_SETTINGS), ...scenario },
        createdAt,
      )
    : property;
}

/** Six invented cases, `sample-1` to `sample-6`, with sales around today. */
export function sampleNotebook(today: Day, language: Language): Property[] {
  return samples((english, korean) => (language === 'ko' ? korean : english)).map((sample, index) =>
    build(sample, `sample-${index + 1}`, today),
  );
}
