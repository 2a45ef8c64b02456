import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFrame } from '../../context/FrameContext';
import { useWords } from '../../context/WordsContext';
import { PROPERTY_TYPES, type PropertyType } from '../../domain/model';
import { colors, layout, radius, spacing, tones } from '../../theme';
import { TYPE_ICONS } from '../property/TypeTag';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';

type Props = { value: PropertyType; onChange: (type: PropertyType) => void };

export function TypeTiles({ value, onChange }: Props): ReactNode {
  const { t } = useWords();
  const { narrow } = useFrame();
  return (
    <View role="radiogroup" aria-label={t('edit.type')} style={styles.tiles}>
      {PROPERTY_TYPES.map((type) => (
        <Tappable
          key={type}
          role="radio"
          aria-checked={type === value}
          onPress={() => onChange(type)}
          style={[
            layout.centered,
            styles.tile,
            !narrow && layout.fill,
            type === value && [
              styles.chosen,
              { borderColor: colors[type], backgroundColor: colors[tones[type].ground] },
            ],
          ]}
        >
          <Icon name={TYPE_ICONS[type]} color={type} />
          <AppText variant="tag">{t(`type.${type}`)}</AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  tile: {
    flexGrow: 1,
    minWidth: '20%',
    minHeight: 60,
    gap: 2,
    padding: 2,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.field,
  },
  chosen: { borderWidth: 2, padding: 1 },
});
