import { canReadBack, encodeValue } from './format';
import { FLUSH_KEY, type KeyValueStore } from './keys';

export type WriteQueue = {
  write(key: string, text: string): void;
  /** Writes the newest value of every key whose last write failed. */
  retry(): void;
  /** Waits for the writes queued so far, and tells whether they are all on disk. */
  settled(): Promise<boolean>;
};

export function createWriteQueue(
  storage: KeyValueStore,
  onOutcome: (anyFailed: boolean) => void,
): WriteQueue {
  const tails = new Map<string, Promise<void>>();
  const unsaved = new Map<string, string>();
  const failed = new Set<string>();

  async function attempt(key: string, text: string): Promise<void> {
    try {
      if (!canReadBack(key, text)) throw new RangeError(`${key} could not be read back`);
      await storage.setItem(key, text);
      if (failed.has(key)) await storage.setItem(FLUSH_KEY, encodeValue(null));
      failed.delete(key);
    } catch {
      failed.add(key);
    }
  }

  function write(key: string, text: string): void {
    unsaved.set(key, text);
    const tail = (tails.get(key) ?? Promise.resolve()).then(async () => {
      await attempt(key, text);
      if (tails.get(key) === tail) {
        tails.delete(key);
        if (!failed.has(key)) unsaved.delete(key);
      }
      onOutcome(failed.size > 0);
    });
    tails.set(key, tail);
  }

  return {
    write,
    retry() {
      for (const [key, text] of [...unsaved]) if (failed.has(key)) write(key, text);
    },
    async settled() {
      await Promise.all(tails.values());
      return failed.size === 0;
    },
  };
}
