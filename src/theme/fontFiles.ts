import Ionicons from '@expo/vector-icons/Ionicons';
import { fonts } from './typography';

export const FONT_FILES = {
  [fonts.regular]: require('../../assets/fonts/Pretendard-Regular.otf'),
  [fonts.bold]: require('../../assets/fonts/Pretendard-Bold.otf'),
  ...Ionicons.font,
};
