import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header } from '../components/layout/Header';
import { Screen } from '../components/layout/Screen';
import { UncoveredRights } from '../components/property/UncoveredRights';
import { RightEditor } from '../components/rights/RightEditor';
import { RightsTimeline } from '../components/rights/RightsTimeline';
import { VerdictCard } from '../components/rights/VerdictCard';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Footnote } from '../components/ui/Footnote';
import { ScrollBody } from '../components/ui/ScrollBody';
import { useRuntime } from '../context/RuntimeContext';
import { useWords } from '../context/WordsContext';
import { MAX_RIGHTS } from '../domain/limits';
import type { Right } from '../domain/model';
import { rightsByDate } from '../domain/rights';
import { canAddRight } from '../domain/rightsEditing';
import { withProperty, type PropertyProps } from '../navigation/withProperty';
import { setSafetyOverride } from '../state/rightActions';
import { layout, spacing } from '../theme';

export default withProperty(function RightsScreen({ property }: PropertyProps): ReactNode {
  const { t } = useWords();
  const { notebook } = useRuntime();
  const [editing, setEditing] = useState<Right | 'new' | null>(null);
  // What the user last chose. If the property no longer agrees, a change has lifted the override.
  const [marked, setMarked] = useState(property.safetyOverride);
  const rights = rightsByDate(property.rights);
  const hasRoom = canAddRight(property);

  function mark(on: boolean): void {
    setMarked(on);
    setSafetyOverride(notebook, property.id, on);
  }

  return (
    <Screen
      header={<Header title={t('rights.title')} subtitle={property.caseNumber} />}
      footer={
        <Button
          icon="add"
          label={hasRoom ? t('rights.add') : t('rights.full', { max: MAX_RIGHTS })}
          disabled={!hasRoom}
          onPress={() => setEditing('new')}
          style={layout.fill}
        />
      }
    >
      {marked && !property.safetyOverride && (
        <View style={[layout.column, styles.lifted]}>
          <Banner
            tone="danger"
            text={t('rights.overrideLifted')}
            action={{ label: t('common.ok'), onPress: () => setMarked(false) }}
          />
        </View>
      )}
      <ScrollBody>
        <RightsTimeline rights={rights} onEdit={setEditing} />
        <VerdictCard rights={rights} override={property.safetyOverride} onOverride={mark} />
        <UncoveredRights property={property} />
        <Footnote text={t('rights.tenants')} />
      </ScrollBody>
      {editing && (
        <RightEditor
          property={property}
          right={editing === 'new' ? undefined : editing}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({ lifted: { paddingTop: spacing.md } });
