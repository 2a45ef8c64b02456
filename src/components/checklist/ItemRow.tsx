import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import { fixedItemOf } from '../../domain/checklist';
import type { ChecklistItem } from '../../domain/model';
import { changeItem } from '../../state/checklistActions';
import { layout, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { CHECK_SIZE, CheckMark } from '../ui/CheckMark';
import { IconButton } from '../ui/IconButton';
import { Tappable } from '../ui/Tappable';
import { ItemNote } from './ItemNote';

type Props = { item: ChecklistItem; deposit: number; onEdit: (item: ChecklistItem) => void };

export const ItemRow = memo(function ItemRow({ item, deposit, onEdit }: Props): ReactNode {
  const { t, money } = useWords();
  const { notebook } = useRuntime();
  const fixed = fixedItemOf(item);
  const name = fixed ? t(`checklist.item.${fixed}`, { amount: money(deposit) }) : item.label;
  return (
    <View style={styles.row}>
      <View style={layout.row}>
        <Tappable
          role="checkbox"
          aria-checked={item.done}
          onPress={() => changeItem(notebook, item, { done: !item.done })}
          style={[layout.looseRow, layout.fill, styles.check]}
        >
          <CheckMark checked={item.done} />
          <AppText variant="strong" style={layout.fill}>
            {name}
          </AppText>
        </Tappable>
        {!fixed && (
          <IconButton
            icon="create-outline"
            color="secondary"
            label={t('checklist.editNamed', { name })}
            onPress={() => onEdit(item)}
            style={styles.edit}
          />
        )}
      </View>
      <View style={styles.note}>
        <ItemNote item={item} name={name} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs },
  check: { paddingVertical: spacing.sm },
  edit: { marginRight: -spacing.sm },
  note: { paddingLeft: CHECK_SIZE + spacing.md },
});
