import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DarkCard } from '../components/layout/HeaderPanel';
import { Screen } from '../components/layout/Screen';
import { CeilingCard } from '../components/roi/CeilingCard';
import { CostsCard } from '../components/roi/CostsCard';
import { RateAdviceLine } from '../components/roi/RateAdviceLine';
import { ResaleCard } from '../components/roi/ResaleCard';
import { Results } from '../components/roi/Results';
import { RoiHeader } from '../components/roi/RoiHeader';
import { ScenarioActions } from '../components/roi/ScenarioActions';
import { SlidersCard } from '../components/roi/SlidersCard';
import { ScrollBody } from '../components/ui/ScrollBody';
import { CalculatorContext } from '../context/CalculatorContext';
import { useFrame } from '../context/FrameContext';
import { useNotebookState } from '../context/RuntimeContext';
import { useWords } from '../context/WordsContext';
import { scenarioFloors, startingScenario } from '../domain/scenario';
import { createScenarioDraft } from '../forms/scenarioDraft';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { withProperty, type PropertyProps } from '../navigation/withProperty';
import { layout, sizes, spacing } from '../theme';

export default withProperty(function RoiScreen({ property }: PropertyProps): ReactNode {
  const { t } = useWords();
  const frame = useFrame();
  const keyboardShown = useKeyboardShown();
  const settings = useNotebookState((state) => state.settings);
  const baseline = property.scenario ?? startingScenario(property, settings);
  const [draft] = useState(() => createScenarioDraft(t, baseline));
  const calculator = useMemo(
    () => ({ property, floors: scenarioFloors(property), draft }),
    [property, draft],
  );
  const pinned = !frame.short && !keyboardShown;

  return (
    <CalculatorContext value={calculator}>
      <Screen
        header={
          <RoiHeader>{pinned && <Results arrangement="tiles" width={frame.column} />}</RoiHeader>
        }
        footer={<ScenarioActions baseline={baseline} />}
      >
        {pinned && (
          <View style={[layout.column, styles.advice]}>
            <RateAdviceLine height={sizes.field + 2} />
          </View>
        )}
        <ScrollBody style={pinned && styles.underAdvice}>
          {frame.short && (
            <>
              <DarkCard>
                <Results arrangement="rows" width={frame.card} />
              </DarkCard>
              <RateAdviceLine height={sizes.field + spacing.lg} />
            </>
          )}
          <SlidersCard />
          <CostsCard />
          <CeilingCard />
          <ResaleCard />
        </ScrollBody>
      </Screen>
    </CalculatorContext>
  );
});

const styles = StyleSheet.create({
  advice: { paddingVertical: spacing.sm },
  underAdvice: { paddingTop: 0 },
});
