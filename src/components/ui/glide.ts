import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { motion } from '../../theme';

/** Brings an offset to rest, at once for someone who has asked for less motion. */
export async function glideHome(offset: Animated.Value): Promise<void> {
  const duration = (await AccessibilityInfo.isReduceMotionEnabled()) ? 0 : motion.durationMs;
  Animated.timing(offset, {
    toValue: 0,
    duration,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: motion.useNativeDriver,
  }).start();
}
