import { useState, type ReactNode } from 'react';
import { ChecklistHeader } from '../components/checklist/ChecklistHeader';
import { ItemEditor } from '../components/checklist/ItemEditor';
import { ItemRow } from '../components/checklist/ItemRow';
import { Screen } from '../components/layout/Screen';
import { Button } from '../components/ui/Button';
import { Footnote } from '../components/ui/Footnote';
import { Group } from '../components/ui/Group';
import { ScrollBody } from '../components/ui/ScrollBody';
import { useWords } from '../context/WordsContext';
import { canAddItem } from '../domain/checklist';
import { MAX_OWN_ITEMS } from '../domain/limits';
import type { ChecklistItem } from '../domain/model';
import { estimatedDeposit } from '../domain/priceSteps';
import { withProperty, type PropertyProps } from '../navigation/withProperty';
import { layout } from '../theme';

export default withProperty(function ChecklistScreen({ property }: PropertyProps): ReactNode {
  const { t } = useWords();
  const [editing, setEditing] = useState<ChecklistItem | 'new' | null>(null);
  const { checklist } = property;
  const deposit = estimatedDeposit(property);
  const hasRoom = canAddItem(checklist);
  const rows = (builtIn: boolean): ReactNode[] =>
    checklist
      .filter((item) => item.builtIn === builtIn)
      .map((item) => <ItemRow key={item.id} item={item} deposit={deposit} onEdit={setEditing} />);
  const ownRows = rows(false);

  return (
    <Screen
      header={<ChecklistHeader property={property} />}
      footer={
        <Button
          icon="add"
          label={hasRoom ? t('checklist.add') : t('checklist.full', { max: MAX_OWN_ITEMS })}
          disabled={!hasRoom}
          onPress={() => setEditing('new')}
          style={layout.fill}
        />
      }
    >
      <ScrollBody>
        <Group>{rows(true)}</Group>
        {ownRows.length > 0 ? (
          <Group title={t('checklist.own')}>{ownRows}</Group>
        ) : (
          <Footnote text={t('checklist.ownEmpty')} />
        )}
      </ScrollBody>
      {editing && (
        <ItemEditor
          propertyId={property.id}
          item={editing === 'new' ? undefined : editing}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
});
