import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Tappable, type TappableProps } from './Tappable';

type Props = TappableProps & { label: string; note?: string; children: ReactNode };

export function MenuRow({ label, note, children, ...rest }: Props): ReactNode {
  return (
    <Tappable style={[layout.looseRow, styles.row]} {...rest}>
      <View style={layout.fill}>
        <AppText variant="bodyBold">{label}</AppText>
        {!!note && (
          <AppText variant="small" color="secondary">
            {note}
          </AppText>
        )}
      </View>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.button, paddingVertical: spacing.sm } });
