import type { ComponentProps, ComponentType, ReactNode } from 'react';
import type { FieldRule } from '../../forms/fields';
import { readForm } from '../../forms/readForm';
import { useForm } from '../../hooks/useForm';
import { EditorSheet } from '../ui/EditorSheet';
import type { FieldProps } from '../ui/Field';

type Props<T> = Pick<ComponentProps<typeof EditorSheet>, 'title' | 'removal' | 'onClose'> & {
  Input: ComponentType<FieldProps>;
  label: string;
  hint?: string;
  start: string;
  rule: FieldRule<T>;
  onSave: (value: T) => void;
};

export function OneFieldSheet<T>({
  Input,
  label,
  hint,
  start,
  rule,
  onSave,
  ...sheet
}: Props<T>): ReactNode {
  const form = useForm(
    () => ({ entry: start }),
    (draft) => readForm({ entry: rule }, draft, (fields) => fields),
  );
  const save = (): void =>
    form.submit(({ entry }) => {
      onSave(entry);
      sheet.onClose();
    });
  return (
    <EditorSheet dirty={form.dirty} onSave={save} {...sheet}>
      <Input label={label} hint={hint} autoFocus onSubmitEditing={save} {...form.field('entry')} />
    </EditorSheet>
  );
}
