import { useRef, useState } from 'react';
import type { FieldBinding } from '../components/ui/Field';
import type { FormReading } from '../forms/readForm';

type TextKey<Draft> = {
  [Key in keyof Draft]: string extends Draft[Key] ? Key : never;
}[keyof Draft] &
  string;

export type Form<Draft, Value> = {
  draft: Draft;
  dirty: boolean;
  change(change: Partial<Draft>): void;
  field(key: TextKey<Draft>): FieldBinding;
  /** Binds a field whose text is not simply one key of the draft. */
  bind(key: string, value: string, onChangeText: (text: string) => void): FieldBinding;
  /** Saves once, or goes to the first error. `save` returns false if the form stays open. */
  submit(save: (value: Value) => boolean | void): void;
};

export function useForm<Draft extends object, Value>(
  start: () => Draft,
  read: (draft: Draft) => FormReading<Value>,
): Form<Draft, Value> {
  const [initial] = useState(start);
  const [draft, setDraft] = useState(initial);
  const [settled, setSettled] = useState<Record<string, boolean>>({});
  const [refusal, setRefusal] = useState({ key: '', count: 0 });
  const saved = useRef(false);
  const { value, errors } = read(draft);

  const change = (part: Partial<Draft>): void => setDraft((before) => ({ ...before, ...part }));
  const settle = (key: string, done: boolean): void =>
    setSettled((before) => ({ ...before, [key]: done }));

  const bind: Form<Draft, Value>['bind'] = (key, text, onChangeText) => ({
    value: text,
    // A field that was never touched shows an error that another field has caused.
    error: (settled[key] ?? (refusal.count > 0 || text !== '')) ? errors[key] : undefined,
    summons: refusal.key === key ? refusal.count : 0,
    onSettle: () => settle(key, true),
    onChangeText(next) {
      settle(key, false);
      onChangeText(next);
    },
  });

  return {
    draft,
    dirty: JSON.stringify(draft) !== JSON.stringify(initial),
    change,
    bind,
    field: (key) =>
      bind(key, String(draft[key] ?? ''), (text) => change({ [key]: text } as Partial<Draft>)),
    submit(save) {
      if (saved.current) return;
      if (value !== null) {
        saved.current = save(value) !== false;
        return;
      }
      setSettled({});
      setRefusal({ key: Object.keys(errors)[0] ?? '', count: refusal.count + 1 });
    },
  };
}
