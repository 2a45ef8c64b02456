import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useCalculator, useDraft } from '../../context/CalculatorContext';
import { useNotebookState, useRuntime } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import type { ScenarioFigures } from '../../domain/model';
import { needsRecheck } from '../../domain/scenario';
import { differsFrom } from '../../forms/scenarioDraft';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { saveScenario } from '../../state/propertyActions';
import { layout } from '../../theme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

/** `baseline` is the saved scenario, or the starting one while none is saved. */
export function ScenarioActions({ baseline }: { baseline: ScenarioFigures }): ReactNode {
  const { t } = useWords();
  const { notebook } = useRuntime();
  const { property, draft } = useCalculator();
  const changed = useDraft((state) => differsFrom(state, baseline));
  const saveFailed = useNotebookState((state) => state.saveFailed);
  const guard = useLeaveGuard(changed);
  const look =
    property.scenario && !changed && !saveFailed && !needsRecheck(property)
      ? ({ variant: 'done', icon: 'checkmark', label: t('roi.saved') } as const)
      : { label: t('roi.save') };

  function save(figures: ScenarioFigures): void {
    Keyboard.dismiss();
    saveScenario(notebook, property.id, figures);
  }

  return (
    <>
      <IconButton
        variant="boxed"
        icon="refresh"
        label={t('roi.reset')}
        disabled={!changed}
        onPress={() => draft.set(baseline)}
      />
      <Button {...look} onPress={() => draft.submit(save)} style={layout.fill} />
      {guard.prompt}
    </>
  );
}
