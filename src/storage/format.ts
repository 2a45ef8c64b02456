import * as v from 'valibot';
import type { Property } from '../domain/model';
import { ENTITLEMENT_KEY, SETTINGS_KEY } from './keys';
import { entitlementSchema, pageSchema, settingsSchema } from './schemas';

export const FORMAT_VERSION = 1;

// Android writes a value over 2 MB and can then never read it.
const MAX_VALUE_BYTES = 1_800_000;
// iOS can lose a value that shrinks to 1,024 characters if the app is killed mid-write.
const MIN_PAGE_CHARS = 1025;

const envelope = v.object({
  format: v.pipe(v.number(), v.integer(), v.minValue(1)),
  data: v.optional(v.unknown()),
});
const readableSize = v.pipe(v.string(), v.maxBytes(MAX_VALUE_BYTES));

export type Decoded<T> = { ok: true; data: T } | { ok: false; reason: 'corrupt' | 'newer' };

export function encodeValue(data: unknown): string {
  return JSON.stringify({ format: FORMAT_VERSION, data });
}

export function encodePage(properties: readonly Property[]): string {
  return encodeValue(properties).padEnd(MIN_PAGE_CHARS);
}

export function decodeValue<T>(text: string, schema: v.GenericSchema<T>): Decoded<T> {
  const stored = v.safeParse(v.pipe(v.string(), v.parseJson(), envelope), text);
  if (!stored.success) return { ok: false, reason: 'corrupt' };
  if (stored.output.format > FORMAT_VERSION) return { ok: false, reason: 'newer' };
  const { data } = stored.output;
  return v.is(schema, data) ? { ok: true, data } : { ok: false, reason: 'corrupt' };
}

function schemaUnder(key: string): v.GenericSchema {
  if (key === SETTINGS_KEY) return settingsSchema;
  return key === ENTITLEMENT_KEY ? entitlementSchema : pageSchema;
}

/** Whether the next launch could open this value. One bad field would cost its whole page. */
export function canReadBack(key: string, text: string): boolean {
  return v.is(readableSize, text) && decodeValue(text, schemaUnder(key)).ok;
}
