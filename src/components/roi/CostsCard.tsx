import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCalculator, useDraft } from '../../context/CalculatorContext';
import { useFrame } from '../../context/FrameContext';
import { useWords } from '../../context/WordsContext';
import { countUnpriced } from '../../domain/rights';
import { roiMarks } from '../../domain/scenario';
import { layout, spacing } from '../../theme';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { IconRow } from '../ui/IconRow';
import { DraftField } from './DraftField';
import { LiveFigure } from './LiveFigure';
import { RecheckBanner } from './RecheckBanner';

function AssumedRightsNote(): ReactNode {
  const { t } = useWords();
  const { floors, draft } = useCalculator();
  const uncovered = useDraft(({ figures }) => roiMarks(figures, floors).includes('recheck'));
  if (uncovered) {
    return <RecheckBanner floors={floors} onCover={(otherCosts) => draft.set({ otherCosts })} />;
  }
  return floors.otherCosts > 0 && <Banner tone="action" text={t('roi.covered')} />;
}

export function CostsCard(): ReactNode {
  const { t, money } = useWords();
  const { property } = useCalculator();
  const { card } = useFrame();
  const unpriced = countUnpriced(property.rights);
  return (
    <Card>
      <IconRow icon="receipt" title={t('roi.costs')} />
      <View style={layout.pair}>
        <View style={[layout.fill, layout.tightStack]}>
          <DraftField field="acqTaxPct" />
          <LiveFigure
            variant="caption"
            color="secondary"
            room={(card - spacing.sm) / 2}
            pick={({ acqTax }) => acqTax}
            format={money}
            testID="result-acq-tax"
          />
        </View>
        <DraftField field="cgtPct" hint={t('roi.cgtHint')} style={layout.fill} />
      </View>
      <DraftField field="otherCosts" />
      <AssumedRightsNote />
      {unpriced > 0 && <Banner text={t('rights.unpriced', { count: unpriced })} />}
    </Card>
  );
}
