import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout, type Tone } from '../../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

type Props = { icon: IconName; title: string; note?: string; tone?: Tone; children?: ReactNode };

export function IconRow({ icon, title, note, tone, children }: Props): ReactNode {
  return (
    <View style={layout.looseRow}>
      <IconTile icon={icon} tone={tone} />
      <View style={layout.fill}>
        <AppText variant="strong" role="heading" aria-level={2}>
          {title}
        </AppText>
        {!!note && (
          <AppText variant="small" color="secondary">
            {note}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
