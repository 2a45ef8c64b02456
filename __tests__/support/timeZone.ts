import { runInThisContext } from 'node:vm';

// Jest hands each test a copy of `process.env`, where setting TZ changes nothing.
const realEnv: NodeJS.ProcessEnv = runInThisContext('process.env');
const homeZone = realEnv.TZ;

export function travelTo(zone: string): void {
  realEnv.TZ = zone;
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
}

export function travelHome(): void {
  if (homeZone === undefined) delete realEnv.TZ;
  else realEnv.TZ = homeZone;
}
