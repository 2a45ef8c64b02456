import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

type Props = {
  icon?: IconName;
  title: string;
  body?: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
};

export function EmptyState({ icon, title, body, action }: Props): ReactNode {
  return (
    <View style={styles.empty}>
      {icon && <IconTile icon={icon} size={56} />}
      <AppText variant="title" role="heading" aria-level={2} style={layout.centeredText}>
        {title}
      </AppText>
      {!!body && (
        <AppText color="secondary" style={[layout.centeredText, styles.body]}>
          {body}
        </AppText>
      )}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  body: { maxWidth: 360 },
  action: { minWidth: 220, marginTop: spacing.sm },
});
