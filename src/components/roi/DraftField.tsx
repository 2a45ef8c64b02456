import type { ReactNode } from 'react';
import { useCalculator, useDraft } from '../../context/CalculatorContext';
import { useWords } from '../../context/WordsContext';
import { FIELD_UNITS, fieldText, type ScenarioField } from '../../forms/scenarioDraft';
import { AmountField } from '../fields/AmountField';
import { PercentField } from '../fields/PercentField';
import { Field, type FieldProps } from '../ui/Field';
import { FieldNote } from '../ui/FieldNote';

type Props = Pick<FieldProps, 'look' | 'hint' | 'style'> & { field: ScenarioField };

function MonthsField(field: FieldProps): ReactNode {
  const { t } = useWords();
  return (
    <Field
      inputMode="numeric"
      suffix={t('roi.monthsUnit', { count: Number(field.value) })}
      {...field}
    />
  );
}

const INPUTS = { amount: AmountField, percent: PercentField, months: MonthsField };

export function DraftField({ field, ...rest }: Props): ReactNode {
  const { t } = useWords();
  const { draft } = useCalculator();
  const value = useDraft((state) => fieldText(state, field));
  const error = useDraft(({ typed }) => typed[field]?.error);
  const summons = useDraft(({ typed }) => typed[field]?.summons);
  const Input = INPUTS[FIELD_UNITS[field]];
  return (
    <Input
      label={t(`roi.field.${field}`)}
      value={value}
      error={error}
      summons={summons}
      onChangeText={(text) => draft.type(field, text)}
      {...rest}
    />
  );
}

/** A figure field's error, or a typed amount read back in words. */
export function DraftNote({ field }: Pick<Props, 'field'>): ReactNode {
  const { inWords } = useWords();
  const error = useDraft(({ typed }) => typed[field]?.error);
  const isAmount = FIELD_UNITS[field] === 'amount';
  const hint = useDraft(({ typed, figures }) =>
    isAmount && typed[field] ? inWords(figures[field]) : undefined,
  );
  return <FieldNote error={error} hint={hint} />;
}
