import { searchForm } from '../utils/plainText';
import { addDays } from './days';
import type { Day, Property, PropertyFacts, PropertyType } from './model';
import { perProperty } from './perProperty';
import { currentMinBid, discountOf } from './priceSteps';
import { computeRoi } from './roi';

export const SORT_ORDERS = ['deadline', 'roi', 'discount'] as const;
export const SOON_DAYS = 7;

export type SortOrder = (typeof SORT_ORDERS)[number];
export type Filters = { query: string; type: PropertyType | null; starredOnly: boolean };
export type TypeCounts = Record<PropertyType | 'all', number>;

export const NO_FILTERS: Filters = { query: '', type: null, starredOnly: false };

const LAST = Number.MAX_SAFE_INTEGER;

const digitsOf = (text: string): number => Number(text.replace(/\D/g, ''));
const haystack = perProperty(({ caseNumber, address, memo }) =>
  [caseNumber, address, memo].map(searchForm).join('\n'),
);
const saleStamp = perProperty(({ saleDate }) => digitsOf(saleDate ?? ''));
const discountRank = perProperty(
  (property) => -discountOf(currentMinBid(property), property.appraisedValue),
);
const roiRank = perProperty(({ scenario }) => -((scenario && computeRoi(scenario).roi) ?? -LAST));

/** Coming sales soonest first, then ended ones latest first, then those with no date. */
function deadlineRank(today: Day): (property: Property) => number {
  const midnight = digitsOf(`${today}T00:00`);
  return (property) => {
    const stamp = saleStamp(property);
    return stamp >= midnight ? stamp : LAST - stamp;
  };
}

function oldestFirst(a: Property, b: Property): number {
  if (a.createdAt === b.createdAt) return 0;
  return a.createdAt < b.createdAt ? -1 : 1;
}

export function sortProperties(
  properties: Iterable<Property>,
  order: SortOrder,
  today: Day,
): Property[] {
  const rankOf = { deadline: deadlineRank(today), roi: roiRank, discount: discountRank }[order];
  return Array.from(properties, (property) => ({ property, rank: rankOf(property) }))
    .sort((a, b) => a.rank - b.rank || oldestFirst(a.property, b.property))
    .map(({ property }) => property);
}

/** Each count is what its type chip would show with the other filters as they are. */
export function filterProperties(
  properties: readonly Property[],
  filters: Filters,
): { shown: Property[]; counts: TypeCounts } {
  const needle = searchForm(filters.query);
  const counts: TypeCounts = { all: 0, apartment: 0, officetel: 0, retail: 0, land: 0 };
  const shown: Property[] = [];
  for (const property of properties) {
    if (filters.starredOnly && !property.favorite) continue;
    if (needle && !haystack(property).includes(needle)) continue;
    counts.all += 1;
    counts[property.type] += 1;
    if (!filters.type || property.type === filters.type) shown.push(property);
  }
  return { shown, counts };
}

export function countSalesSoon(properties: readonly Property[], today: Day): number {
  const end = addDays(today, SOON_DAYS + 1);
  return properties.filter(({ saleDate }) => saleDate && saleDate >= today && saleDate < end)
    .length;
}

type Case = Pick<PropertyFacts, 'caseNumber' | 'venue'>;

const caseKey = ({ caseNumber, venue }: Case): string =>
  `${searchForm(caseNumber)}\n${searchForm(venue)}`;
const storedCaseKey = perProperty(caseKey);

export function isCaseKnown(
  properties: Iterable<Property>,
  entered: Case,
  ownId: string | undefined,
): boolean {
  if (!entered.caseNumber) return false;
  const key = caseKey(entered);
  return [...properties].some(
    (property) => property.id !== ownId && storedCaseKey(property) === key,
  );
}
