import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import { MAX_LENGTH } from '../../domain/limits';
import type { ChecklistItem } from '../../domain/model';
import { textRule } from '../../forms/fields';
import { readField } from '../../forms/readForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { changeItem } from '../../state/checklistActions';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Field } from '../ui/Field';
import { Tappable } from '../ui/Tappable';

type Props = { item: ChecklistItem; name: string };

/** Saves at every keystroke, so no way of leaving can lose the note. */
function NoteEditor({ item, onDone }: Pick<Props, 'item'> & { onDone: () => void }): ReactNode {
  const { t } = useWords();
  const { notebook } = useRuntime();
  const [{ text, error }, setEntry] = useState<{ text: string; error?: string }>({
    text: item.note,
  });
  const guard = useLeaveGuard(!!error);

  function type(entered: string): void {
    const note = readField(textRule(t, MAX_LENGTH.itemNote), entered);
    setEntry({ text: entered, error: note.error });
    if (note.value !== undefined && note.value !== item.note)
      changeItem(notebook, item, { note: note.value });
  }

  return (
    <>
      <Field
        label={t('checklist.note')}
        multiline
        autoFocus
        value={text}
        error={error}
        onChangeText={type}
        onSettle={error ? undefined : onDone}
        style={styles.editor}
      />
      {guard.prompt}
    </>
  );
}

export function ItemNote({ item, name }: Props): ReactNode {
  const { t } = useWords();
  const [editing, setEditing] = useState(false);
  if (editing) return <NoteEditor item={item} onDone={() => setEditing(false)} />;
  const text = item.note || t('checklist.addNote');
  return (
    <Tappable aria-label={`${text} · ${name}`} onPress={() => setEditing(true)} style={styles.note}>
      <AppText variant={item.note ? 'small' : 'label'} color={item.note ? 'secondary' : 'action'}>
        {text}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  editor: { paddingBottom: spacing.md },
  note: { marginTop: -spacing.sm, marginBottom: -spacing.xs, paddingBottom: spacing.lg },
});
