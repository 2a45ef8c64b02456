/** Stands between the app and native code, so that a test can stall calls or cut them off. */
export type Gate = {
  through<Args extends unknown[], Result>(
    call: (...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result>;
  stall(): void;
  release(): void;
  stalledCalls(): number;
  /** The first `landing` stalled calls still take effect. No call is ever answered again. */
  kill(landing: number): void;
};

export function createGate(): Gate {
  let state: 'open' | 'stalled' | 'dead' = 'open';
  const stalled: { run(): Promise<unknown>; answer(): void }[] = [];

  return {
    through:
      (call) =>
      (...args) =>
        new Promise((resolve) => {
          const answer = (): void => resolve(call(...args));
          if (state === 'open') answer();
          if (state === 'stalled') stalled.push({ run: () => call(...args), answer });
        }),
    stall() {
      state = 'stalled';
    },
    release() {
      state = 'open';
      // Last first, since nothing promises that calls in flight finish in order.
      for (const { answer } of stalled.splice(0).reverse()) answer();
    },
    stalledCalls: () => stalled.length,
    kill(landing) {
      state = 'dead';
      void Promise.allSettled(stalled.slice(0, landing).map(({ run }) => run()));
    },
  };
}
