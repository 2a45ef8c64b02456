import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDraft } from '../../context/CalculatorContext';
import { useWords } from '../../context/WordsContext';
import { RESALE_COSTS, type ResalePart } from '../../domain/resaleParts';
import { useProFeature } from '../../hooks/useProFeature';
import { layout } from '../../theme';
import { LockedPanel } from '../pro/LockedPanel';
import { AppText } from '../ui/AppText';
import { Card, Divider } from '../ui/Card';
import { Dot } from '../ui/Dot';
import { IconRow } from '../ui/IconRow';
import { LiveFigure } from './LiveFigure';
import { PART_COLORS, ResaleBar } from './ResaleBar';
import { Trailing } from './Trailing';

function PartRow({ part, loss }: { part: ResalePart; loss?: boolean }): ReactNode {
  const { t, money } = useWords();
  const isProfit = part === 'profit';
  return (
    <View accessible style={layout.wrap}>
      <Dot size={10} color={loss ? 'danger' : PART_COLORS[part]} />
      <AppText color="secondary">{t(`resale.${loss ? 'loss' : part}`)}</AppText>
      <LiveFigure
        variant={isProfit ? 'bodyBold' : 'body'}
        color={isProfit ? 'action' : 'text'}
        lossColor="danger"
        pick={({ parts }) => parts[part]}
        format={money}
        style={layout.atEnd}
        testID="resale-part"
      />
    </View>
  );
}

function ProfitRow(): ReactNode {
  return (
    <PartRow
      part="profit"
      loss={useDraft(({ outcome }) => !!outcome && outcome.parts.profit < 0)}
    />
  );
}

export function ResaleCard(): ReactNode {
  const { t, money } = useWords();
  const { unlocked, offer } = useProFeature('roi');
  return (
    <Card>
      <IconRow icon="pie-chart" title={t('resale.title')} />
      {unlocked ? (
        <>
          <Trailing Drawing={ResaleBar} />
          {RESALE_COSTS.map((part) => (
            <PartRow key={part} part={part} />
          ))}
          <ProfitRow />
          <Divider />
          <View accessible style={layout.spread}>
            <AppText variant="bodyBold">{t('resale.breakEven')}</AppText>
            <LiveFigure
              variant="bodyBold"
              pick={({ breakEven }) => breakEven}
              format={money}
              style={layout.atEnd}
              testID="break-even"
            />
          </View>
        </>
      ) : (
        <LockedPanel label={t('resale.locked')} onPress={offer} />
      )}
    </Card>
  );
}
