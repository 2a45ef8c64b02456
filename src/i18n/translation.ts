/** The keys of the English text, less the singular forms that Korean has no use for. */
export type Korean<English> = {
  [Key in keyof English as Exclude<Key, `${string}_one`>]: English[Key] extends string
    ? string
    : Korean<English[Key]>;
};
