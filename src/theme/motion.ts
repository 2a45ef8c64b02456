import { Platform } from 'react-native';

export const motion = { durationMs: 180, useNativeDriver: Platform.OS !== 'web' } as const;
