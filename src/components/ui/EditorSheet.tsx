import { useState, type ReactNode } from 'react';
import { useWords } from '../../context/WordsContext';
import { layout } from '../../theme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { ScrollBody } from './ScrollBody';
import { Sheet } from './Sheet';

type Props = {
  title: string;
  dirty: boolean;
  onSave: () => void;
  onClose: () => void;
  /** Offers to delete what is being edited, after this question. */
  removal?: { title: string; body: string; remove: () => void };
  children: ReactNode;
};

export function EditorSheet({ onSave, removal, children, ...sheet }: Props): ReactNode {
  const { t } = useWords();
  const [removing, setRemoving] = useState(false);
  const question = removal && {
    title: removal.title,
    body: removal.body,
    confirmLabel: t('common.delete'),
    onCancel: () => setRemoving(false),
    onConfirm() {
      removal.remove();
      sheet.onClose();
    },
  };
  return (
    <Sheet
      {...sheet}
      question={removing ? question : undefined}
      footer={
        <>
          {removal && (
            <IconButton
              variant="boxed"
              icon="trash-outline"
              color="danger"
              label={t('common.delete')}
              onPress={() => setRemoving(true)}
            />
          )}
          <Button label={t('common.save')} onPress={onSave} style={layout.fill} />
        </>
      }
    >
      <ScrollBody>{children}</ScrollBody>
    </Sheet>
  );
}
