import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFrame } from '../../context/FrameContext';
import { useWords } from '../../context/WordsContext';
import { FREE_PROPERTY_LIMIT, type ProFeature } from '../../domain/pro';
import { layout, spacing } from '../../theme';
import { BrandMark } from '../layout/Brand';
import { LeaveButton } from '../layout/Header';
import { HeaderPanel } from '../layout/HeaderPanel';
import { AppText } from '../ui/AppText';

export function ProHeader({ tried }: { tried?: ProFeature }): ReactNode {
  const { t } = useWords();
  const { short } = useFrame();
  return (
    <HeaderPanel>
      <View style={[styles.pitch, !short && styles.roomy]}>
        {!short && <BrandMark size={64} />}
        <AppText
          variant="display"
          color="onDark"
          role="heading"
          aria-level={1}
          maxFontSizeMultiplier={1}
        >
          {`${t('common.appName')} `}
          <AppText variant="display" color="gold" maxFontSizeMultiplier={1}>
            {t('pro.name')}
          </AppText>
        </AppText>
        <AppText color="onDarkSecondary" style={layout.centeredText}>
          {t(`pro.tried.${tried ?? 'nothing'}`, { limit: FREE_PROPERTY_LIMIT })}
        </AppText>
      </View>
      <View style={styles.close}>
        <LeaveButton leave="close" />
      </View>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  pitch: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
  roomy: { paddingTop: spacing.xl, paddingBottom: spacing.md },
  close: { position: 'absolute', top: 0, left: spacing.lg },
});
