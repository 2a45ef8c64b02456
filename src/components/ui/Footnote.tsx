import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { text: string; icon?: IconName; testID?: string };

export function Footnote({ text, icon = 'information-circle-outline', testID }: Props): ReactNode {
  return (
    <View style={[layout.pair, styles.note]}>
      <Icon name={icon} size={17} color="secondary" />
      <AppText variant="small" color="secondary" style={layout.fill} testID={testID}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.xs } });
