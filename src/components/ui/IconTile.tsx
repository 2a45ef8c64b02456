import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({ icon, tone = 'action', size = 36 }: Props): ReactNode {
  const { ink, ground } = tones[tone];
  return (
    <View
      style={[
        layout.centered,
        styles.tile,
        { width: size, height: size, backgroundColor: colors[ground] },
      ]}
    >
      <Icon name={icon} size={size / 2 + 1} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: radius.field } });
