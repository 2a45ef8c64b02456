import { checklistProgress } from '../domain/checklist';
import type { Property } from '../domain/model';
import { estimatedDeposit, priceAtRound } from '../domain/priceSteps';
import { countUnpriced, judgeRights, rightsByDate } from '../domain/rights';
import { computeRoi } from '../domain/roi';
import { roiMarks, scenarioFloors } from '../domain/scenario';
import type { Words } from './index';
import { findingSentence, verdictWords } from './rightsWording';

/** A sentence, a label with its value, or nothing. */
type Line = string | [label: string, value: string] | false;

function figureLines({ t, money, discount, date }: Words, property: Property): Line[] {
  const { minBid, source } = priceAtRound(property, property.failedRounds);
  const off = discount(minBid, property.appraisedValue);
  return [
    [t('price.appraisal'), money(property.appraisedValue)],
    [t('price.minBid'), `${money(minBid)} (${off}, ${t(`price.source.${source}`)})`],
    [t('edit.failedRounds'), String(property.failedRounds)],
    [t('price.deposit', { rate: property.depositRatePct }), money(estimatedDeposit(property))],
    [t('sale.date'), property.saleDate ? date(property.saleDate, 'fullTime') : t('round.notSet')],
    !!property.venue && [t('edit.venue'), property.venue],
  ];
}

function rightsLines(words: Words, property: Property): Line[] {
  const { t, money } = words;
  const judgement = judgeRights(rightsByDate(property.rights), property.safetyOverride);
  const unpriced = countUnpriced(property.rights);
  return [
    [t('detail.rights'), verdictWords(t, judgement)],
    ...judgement.reasons.map((reason) => `• ${findingSentence(words, reason)}`),
    ...judgement.cautions.map((caution): Line => [
      `• ${t('share.caution')}`,
      findingSentence(words, caution),
    ]),
    judgement.assumedTotal > 0 && [t('rights.assumedTotal'), money(judgement.assumedTotal)],
    unpriced > 0 && t('rights.unpriced', { count: unpriced }),
  ];
}

function scenarioLines({ t, money, roi, annualized }: Words, property: Property): Line[] {
  const { scenario } = property;
  if (!scenario) return [];
  const result = computeRoi(scenario);
  const marks = roiMarks(scenario, scenarioFloors(property)).map((mark) => t(`roi.mark.${mark}`));
  const amounts = ['winningBid', 'resalePrice', 'repairCost', 'otherCosts'] as const;
  return [
    [t('roi.name'), [roi(result.roi), ...marks].join(' · ')],
    ...amounts.map((field): Line => [t(`roi.field.${field}`), money(scenario[field])]),
    t('share.terms', { ...scenario, period: t('roi.months', { count: scenario.holdingMonths }) }),
    t('share.taxes', scenario),
    [t('roi.result.equity'), money(result.equity)],
    [t('roi.result.net'), money(result.net)],
    [t('roi.result.annualized'), annualized(result.annualized)],
  ];
}

/** Plain text for a messenger. The memo, notes and holders' names stay out. */
export function shareSummary(words: Words, property: Property): string {
  const { t } = words;
  const paragraphs: Line[][] = [
    [`${t(`type.${property.type}`)} · ${property.caseNumber}`, property.address],
    figureLines(words, property),
    rightsLines(words, property),
    [[t('checklist.title'), t('checklist.progress', checklistProgress(property.checklist))]],
    scenarioLines(words, property),
    [`${t('disclaimer.title')}. ${t('disclaimer.full')}`],
  ];
  return paragraphs
    .map((lines) =>
      lines
        .filter((line) => line !== false)
        .map((line) => (Array.isArray(line) ? line.join(': ') : line))
        .join('\n'),
    )
    .filter(Boolean)
    .join('\n\n');
}
