import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../context/WordsContext';
import type { Property } from '../../domain/model';
import { estimatedDeposit, priceAtRound } from '../../domain/priceSteps';
import { layout, spacing } from '../../theme';
import { DDayTag } from '../property/DDayTag';
import { TypeTag } from '../property/TypeTag';
import { AppText } from '../ui/AppText';
import { Figure } from '../ui/Figure';
import { GlassTile } from '../ui/GlassTile';

export function KeyFigures({ property, width }: { property: Property; width: number }): ReactNode {
  const { t, money, discount, date } = useWords();
  const { minBid, source } = priceAtRound(property, property.failedRounds);
  const tiles = [
    { label: t('price.appraisal'), amount: property.appraisedValue },
    {
      label: t('price.deposit', { rate: property.depositRatePct }),
      amount: estimatedDeposit(property),
    },
  ];
  return (
    <View style={styles.figures}>
      <View style={layout.wrap}>
        <TypeTag type={property.type} />
        <DDayTag saleDate={property.saleDate} />
        <AppText variant="small" color="onDarkSecondary" testID="sale-date">
          {property.saleDate ? date(property.saleDate, 'weekdayTime') : t('sale.noDate')}
        </AppText>
      </View>
      <AppText variant="heading" color="onDark" selectable>
        {property.address}
      </AppText>
      <View>
        <AppText variant="capitals" color="onDarkSecondary">
          {t('price.minBidFrom', { source: t(`price.source.${source}`) })}
        </AppText>
        <View style={layout.wrap}>
          <Figure variant="display" color="onDark" room={width} testID="min-bid">
            {money(minBid)}
          </Figure>
          <AppText variant="bodyBold" color="gold" testID="discount">
            {discount(minBid, property.appraisedValue)}
          </AppText>
        </View>
      </View>
      <View style={layout.wrap}>
        {tiles.map(({ label, amount }) => (
          <GlassTile key={label} style={styles.tile}>
            <AppText variant="caption" color="onDarkSecondary">
              {label}
            </AppText>
            <Figure variant="bodyBold" color="onDark">
              {money(amount)}
            </Figure>
          </GlassTile>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.sm, paddingBottom: spacing.xs },
  tile: { flexGrow: 1, minWidth: '42%' },
});
