import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { chooseLanguage, createWords } from '../../i18n';
import { colors, layout } from '../../theme';
import { EmptyState } from '../ui/EmptyState';

type Props = { cause: 'crash' | 'unopened'; onRestart: () => void };

// Shown outside the providers, so it follows the device's language.
export function RestartNotice({ cause, onRestart }: Props): ReactNode {
  const { t } = createWords(chooseLanguage('device', useLocales()), '');
  return (
    <View role="main" style={[layout.fill, layout.centered, styles.page]}>
      <StatusBar style="dark" />
      <EmptyState
        icon="alert-circle-outline"
        title={t(`restart.${cause}.title`)}
        body={t(`restart.${cause}.body`)}
        action={{ label: t('restart.action'), icon: 'refresh', onPress: onRestart }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: colors.page } });
