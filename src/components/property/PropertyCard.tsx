import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useFrame } from '../../context/FrameContext';
import { useWords } from '../../context/WordsContext';
import type { Property } from '../../domain/model';
import { currentMinBid } from '../../domain/priceSteps';
import { layout, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card, Divider } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Tappable } from '../ui/Tappable';
import { CardFooter } from './CardFooter';
import { MINI_STEPS_WIDTH, MiniSteps } from './MiniSteps';
import { StarButton } from './StarButton';
import { TypeTag } from './TypeTag';

type Props = { property: Property; onDelete?: (property: Property) => void };

export const PropertyCard = memo(function PropertyCard({ property, onDelete }: Props): ReactNode {
  const { t, money, discount } = useWords();
  const navigation = useNavigation();
  const frame = useFrame();
  const minBid = currentMinBid(property);
  const open = (): void => navigation.navigate('Detail', { id: property.id });
  return (
    // A touch anywhere opens it, but only the middle is its button: the star and lock are their own.
    <Pressable accessible={false} tabIndex={-1} onPress={open} testID="property-card">
      <Card style={styles.card}>
        <View style={[layout.row, styles.top]}>
          <TypeTag type={property.type} />
          <AppText
            variant="small"
            color="secondary"
            numberOfLines={1}
            style={layout.fill}
            testID="case-number"
          >
            {property.caseNumber}
          </AppText>
          <StarButton property={property} />
        </View>
        <Tappable
          onPress={open}
          accessibilityActions={onDelete && [{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' && onDelete?.(property)
          }
          style={styles.middle}
        >
          <AppText variant="strong" numberOfLines={3}>
            {property.address}
          </AppText>
          <View style={layout.row}>
            <View style={layout.fill}>
              <AppText variant="capitals" color="secondary">
                {t('price.minBid')}
              </AppText>
              <View style={[layout.wrap, styles.price]}>
                <Figure variant="title" room={frame.card - MINI_STEPS_WIDTH - spacing.sm}>
                  {money(minBid)}
                </Figure>
                <AppText variant="label" color="action">
                  {discount(minBid, property.appraisedValue)}
                </AppText>
              </View>
            </View>
            <MiniSteps property={property} />
          </View>
        </Tappable>
        <Divider />
        <CardFooter property={property} />
      </Card>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.md, gap: spacing.sm },
  top: { marginRight: -spacing.md, marginBottom: -spacing.md },
  middle: { gap: spacing.sm },
  price: { rowGap: 0 },
});
