// Hermes has no Intl.PluralRules, so i18next would ask Korean for a singular. A bare key answers both.
type WithoutPlural<Key> = Key extends `${infer Bare}_${'one' | 'other'}` ? Bare : Key;

export type Korean<English> = {
  [Key in keyof English as WithoutPlural<Key>]: English[Key] extends string
    ? string
    : Korean<English[Key]>;
};
