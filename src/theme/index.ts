export { colors, gradients, shadows, tones, type ColorName, type Tone } from './colors';
export { layout } from './layout';
export { radius, sizes, spacing } from './spacing';
export { fittingSize, textWidth, typography, type TextVariant } from './typography';
export { motion } from './motion';
