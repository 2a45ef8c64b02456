import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';
import type { StoreSwitches } from './standIns/billing';
import type { SchedulerSwitches } from './standIns/scheduler';
import { SWITCHES_KEY } from './storedEntries';

export type Switches = StoreSwitches & SchedulerSwitches & { writesFail: boolean };

/** What the stand-ins are told to do, and what they remember across reloads. */
export const switches = createStore<Switches>(() => ({
  writesFail: false,
  storeMode: 'succeeds',
  purchasedAt: null,
  awaitingApproval: false,
  permission: 'unasked',
  schedulingFails: false,
  pending: [],
}));

export async function restoreSwitches(): Promise<void> {
  switches.setState(JSON.parse((await AsyncStorage.getItem(SWITCHES_KEY)) ?? '{}'));
  switches.subscribe((state) => void AsyncStorage.setItem(SWITCHES_KEY, JSON.stringify(state)));
}
