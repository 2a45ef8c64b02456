import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCalculator, useDraft } from '../../context/CalculatorContext';
import { useFrame } from '../../context/FrameContext';
import { useWords } from '../../context/WordsContext';
import { useProFeature } from '../../hooks/useProFeature';
import { layout } from '../../theme';
import { LockedPanel } from '../pro/LockedPanel';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconRow } from '../ui/IconRow';
import { CeilingNotes } from './CeilingNotes';
import { DraftNote, DraftField } from './DraftField';
import { LiveFigure } from './LiveFigure';
import { RoiChart } from './RoiChart';
import { Trailing } from './Trailing';

function Ceiling(): ReactNode {
  const { t, money } = useWords();
  const { draft } = useCalculator();
  const { card } = useFrame();
  const exists = useDraft(({ outcome }) => !!outcome?.ceiling);

  function bidIt(): void {
    const winningBid = draft.store.getState().outcome?.ceiling;
    if (winningBid) draft.set({ winningBid });
  }

  return (
    <>
      <View style={layout.spread}>
        <LiveFigure
          variant="title"
          room={card}
          pick={({ ceiling }) => ceiling}
          format={money}
          testID="bid-ceiling"
        />
        <Button variant="pill" label={t('ceiling.use')} disabled={!exists} onPress={bidIt} />
      </View>
      <CeilingNotes />
      <Trailing Drawing={RoiChart} />
    </>
  );
}

export function CeilingCard(): ReactNode {
  const { t } = useWords();
  const { unlocked, offer } = useProFeature('roi');
  return (
    <Card>
      <IconRow icon="flag" title={t('ceiling.title')} note={t('ceiling.note')}>
        <DraftField field="targetRoiPct" look="figure" style={styles.target} />
      </IconRow>
      <DraftNote field="targetRoiPct" />
      {unlocked ? <Ceiling /> : <LockedPanel label={t('ceiling.locked')} onPress={offer} />}
    </Card>
  );
}

const styles = StyleSheet.create({ target: { width: 84 } });
