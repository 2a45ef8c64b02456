import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../context/WordsContext';
import { useProFeature } from '../../hooks/useProFeature';
import { layout } from '../../theme';
import { Wordmark } from '../layout/Brand';
import { IconButton } from '../ui/IconButton';

export const BrandBar = memo(function BrandBar({
  hasProperties,
}: {
  hasProperties: boolean;
}): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const compare = useProFeature('compare');
  return (
    <View style={layout.spread}>
      <Wordmark />
      <View style={layout.row}>
        {hasProperties && (
          <IconButton
            variant="glass"
            icon="git-compare-outline"
            label={t('compare.title')}
            onPress={compare.unlocked ? () => navigation.navigate('Compare') : compare.offer}
          />
        )}
        <IconButton
          variant="glass"
          icon="calendar-outline"
          label={t('calendar.title')}
          onPress={() => navigation.navigate('Calendar')}
        />
        <IconButton
          variant="glass"
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
});
