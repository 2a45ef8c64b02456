import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { NotebookServices } from '../state/notebook';

export const deviceServices: NotebookServices = {
  storage: AsyncStorage,
  newId: randomUUID,
  now: () => new Date(),
};
