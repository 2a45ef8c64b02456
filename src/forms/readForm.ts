import * as v from 'valibot';
import type { FieldRule } from './fields';

/** `errors` lists the fields in the order of their rules, and `value` is null if it has any. */
export type FormReading<T> = { value: T | null; errors: Partial<Record<string, string>> };

type Rules<T> = { [Key in keyof T]: FieldRule<T[Key]> };

export function readField<T>(rule: FieldRule<T>, text: string): { value?: T; error?: string } {
  const result = v.safeParse(rule, text, { abortPipeEarly: true });
  return result.success ? { value: result.output } : { error: result.issues[0].message };
}

export function readForm<T, Value>(
  rules: Rules<T>,
  texts: NoInfer<Record<keyof T, string>>,
  assemble: (fields: T) => Value,
): FormReading<Value> {
  const result = v.safeParse(v.object(rules as v.ObjectEntries), texts, { abortPipeEarly: true });
  if (result.success) return { value: assemble(result.output as T), errors: {} };
  return {
    value: null,
    errors: Object.fromEntries(result.issues.map((issue) => [v.getDotPath(issue), issue.message])),
  };
}
