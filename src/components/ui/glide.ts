import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { motion } from '../../theme';

let lessMotion = false;

function remember(enabled: boolean): void {
  lessMotion = enabled;
}

void AccessibilityInfo.isReduceMotionEnabled().then(remember);
AccessibilityInfo.addEventListener('reduceMotionChanged', remember);

/** Brings an offset to rest, at once for someone who has asked for less motion. */
export function glideHome(offset: Animated.Value): void {
  Animated.timing(offset, {
    toValue: 0,
    duration: lessMotion ? 0 : motion.durationMs,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: motion.useNativeDriver,
  }).start();
}
