import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Wordmark } from '../components/layout/Brand';
import { StepsPicture } from '../components/layout/StepsPicture';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { IconRow } from '../components/ui/IconRow';
import { ScrollBody } from '../components/ui/ScrollBody';
import { useFrame } from '../context/FrameContext';
import { useRuntime } from '../context/RuntimeContext';
import { useWords } from '../context/WordsContext';
import { acknowledgeDisclaimer } from '../state/settingsActions';
import { colors, gradients, layout, spacing } from '../theme';

export default function WelcomeScreen(): ReactNode {
  const { t } = useWords();
  const { notebook } = useRuntime();
  const { short } = useFrame();
  return (
    <LinearGradient {...gradients.header} role="main" style={styles.screen}>
      <SafeAreaView style={layout.fill}>
        <ScrollBody style={!short && styles.roomy}>
          <Wordmark />
          <View style={styles.pitch}>
            {!short && <StepsPicture height={160} onDark />}
            <View style={layout.stack}>
              <AppText variant="display" color="onDark">
                {t('welcome.title')}
              </AppText>
              <AppText variant="input" color="onDarkSecondary">
                {t('welcome.body')}
              </AppText>
            </View>
          </View>
          <Card>
            <IconRow
              icon="lock-closed"
              title={t('welcome.privateTitle')}
              note={t('welcome.privateBody')}
            />
            <IconRow
              icon="information-circle"
              title={t('disclaimer.title')}
              note={t('disclaimer.full')}
            />
            <Button
              label={t('welcome.acknowledge')}
              onPress={() => acknowledgeDisclaimer(notebook)}
            />
          </Card>
        </ScrollBody>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.navy },
  roomy: { paddingTop: spacing.xl },
  pitch: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
});
