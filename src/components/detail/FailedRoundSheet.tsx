import type { ReactNode } from 'react';
import { useNotebookState, useRuntime } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import { addDays, dayOf } from '../../domain/days';
import type { Property, Round } from '../../domain/model';
import { readField } from '../../forms/readForm';
import { noticeRule, readRound, roundDraft } from '../../forms/roundForm';
import { useForm } from '../../hooks/useForm';
import { recordFailedRound } from '../../state/propertyActions';
import { layout } from '../../theme';
import { AmountField } from '../fields/AmountField';
import { SaleDateFields } from '../fields/SaleDateFields';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { ScrollBody } from '../ui/ScrollBody';
import { Sheet } from '../ui/Sheet';
import { RoundChange } from './RoundChange';

const WEEKS_ON = [1, 4, 5, null];

export function FailedRoundSheet({
  property,
  onClose,
}: {
  property: Property;
  onClose: () => void;
}): ReactNode {
  const { t } = useWords();
  const { notebook } = useRuntime();
  const today = useNotebookState((state) => state.today);
  const form = useForm(
    () => roundDraft(property),
    (draft) => readRound(t, draft, property.appraisedValue),
  );
  const notice = readField(noticeRule(t, property.appraisedValue), form.draft.notice);
  const dayAfter = (weeks: number | null): string =>
    weeks ? addDays(dayOf(property.saleDate ?? today), weeks * 7) : '';

  function record(round: Round): void {
    recordFailedRound(notebook, property.id, round);
    onClose();
  }

  return (
    <Sheet
      title={t('round.title')}
      dirty={form.dirty}
      onClose={onClose}
      footer={
        <Button label={t('round.record')} onPress={() => form.submit(record)} style={layout.fill} />
      }
    >
      <ScrollBody>
        <RoundChange property={property} noticeMinBid={notice.value ?? null} />
        <SaleDateFields
          label={t('round.newDate')}
          day={form.field('saleDay')}
          time={form.field('saleTime')}
        />
        <ChipGroup
          label={t('round.quickDates')}
          options={WEEKS_ON}
          value={WEEKS_ON.find((weeks) => dayAfter(weeks) === form.draft.saleDay)}
          labelOf={(weeks) => (weeks ? t('round.weeks', { count: weeks }) : t('round.notSet'))}
          onChange={(weeks) => form.change({ saleDay: dayAfter(weeks) })}
        />
        <AmountField
          label={t('price.notice')}
          placeholder={t('price.noticePlaceholder')}
          {...form.field('notice')}
        />
      </ScrollBody>
    </Sheet>
  );
}
