import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { useWords } from '../../context/WordsContext';
import { layout } from '../../theme';
import { AppText } from '../ui/AppText';

export function BrandMark({ size }: { size: number }): ReactNode {
  return (
    <Image
      source={require('../../../assets/splash-icon.png')}
      fadeDuration={0}
      style={{ width: size, height: size }}
      aria-hidden
    />
  );
}

export function Wordmark(): ReactNode {
  const { t } = useWords();
  return (
    <View style={layout.row}>
      <BrandMark size={34} />
      <AppText
        variant="title"
        color="onDark"
        role="heading"
        aria-level={1}
        maxFontSizeMultiplier={1}
      >
        {t('common.appName')}
      </AppText>
    </View>
  );
}
