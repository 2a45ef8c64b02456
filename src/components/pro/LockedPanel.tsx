import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../context/WordsContext';
import { layout, typography } from '../../theme';
import { AppText } from '../ui/AppText';
import { Tag } from '../ui/Tag';
import { Tappable } from '../ui/Tappable';
import { Smudge } from './Smudge';

export function LockedPanel({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const { t } = useWords();
  return (
    <Tappable onPress={onPress} style={layout.tightStack} testID="locked-panel">
      <View style={layout.spread}>
        <Smudge width={168} height={typography.title.lineHeight} color="secondary" />
        <Tag tone="pro" icon="lock-closed" label={t('pro.name')} />
      </View>
      <AppText variant="label" color="action">
        {label}
      </AppText>
    </Tappable>
  );
}
