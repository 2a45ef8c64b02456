import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFrame } from '../../context/FrameContext';
import { useWords } from '../../context/WordsContext';
import { layout } from '../../theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { HeaderPanel } from './HeaderPanel';

type Props = {
  title: string;
  subtitle?: ReactNode;
  leave?: 'back' | 'close';
  actions?: ReactNode;
  children?: ReactNode;
};

export function LeaveButton({ leave = 'back' }: Pick<Props, 'leave'>): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <IconButton
      variant="glass"
      icon={leave === 'back' ? 'arrow-back' : 'close'}
      label={t(`common.${leave}`)}
      onPress={navigation.goBack}
    />
  );
}

export function Header({ title, subtitle, leave, actions, children }: Props): ReactNode {
  const crowded = useFrame().narrow && !!actions;
  return (
    <HeaderPanel>
      <View style={layout.looseRow}>
        <LeaveButton leave={leave} />
        <View style={layout.fill}>
          <AppText
            variant={crowded ? 'bodyBold' : 'heading'}
            color="onDark"
            role="heading"
            aria-level={1}
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </AppText>
          {!!subtitle && (
            <AppText
              variant="caption"
              color="onDarkSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {!!actions && <View style={layout.row}>{actions}</View>}
      </View>
      {children}
    </HeaderPanel>
  );
}
