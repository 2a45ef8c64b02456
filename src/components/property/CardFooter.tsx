import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../context/WordsContext';
import type { Property } from '../../domain/model';
import { judgeRights } from '../../domain/rights';
import { savedRoi } from '../../domain/scenario';
import { useProFeature } from '../../hooks/useProFeature';
import { layout } from '../../theme';
import { showsLoss } from '../../utils/numberText';
import { LockedFlag } from '../pro/LockedFlag';
import { SafetyFlag } from '../rights/SafetyFlag';
import { AppText } from '../ui/AppText';
import { DDayTag } from './DDayTag';
import { RoiMarks } from './RoiMarks';

export function CardFooter({ property }: { property: Property }): ReactNode {
  const { t, date, roi } = useWords();
  const rights = useProFeature('rights');
  const saved = savedRoi(property);
  return (
    <View style={layout.spread}>
      <View style={layout.row}>
        <DDayTag saleDate={property.saleDate} />
        <AppText variant="caption" color="secondary">
          {property.saleDate ? date(property.saleDate, 'weekdayDay') : t('sale.noDate')}
        </AppText>
      </View>
      <View style={[layout.wrap, layout.shrink]}>
        {rights.unlocked ? (
          <SafetyFlag judgement={judgeRights(property.rights, property.safetyOverride)} />
        ) : (
          <LockedFlag onPress={rights.offer} />
        )}
        {saved && (
          <AppText variant="label" color={showsLoss(saved.roi) ? 'danger' : 'text'}>
            {t('roi.withValue', { roi: roi(saved.roi) })}
          </AppText>
        )}
        <RoiMarks saved={saved} />
      </View>
    </View>
  );
}
