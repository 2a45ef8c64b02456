import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../context/WordsContext';
import { layout, spacing } from '../../theme';
import { discardQuestion, QuestionBody, type Question } from './ConfirmSheet';
import { SheetFrame } from './SheetFrame';

type Props = {
  title: string;
  onClose: () => void;
  /** Closing then asks first. */
  dirty?: boolean;
  question?: Question;
  footer?: ReactNode;
  children: ReactNode;
};

// A question takes the content's place, because iOS cannot close two stacked modals at once.
export function Sheet({ title, onClose, dirty, question, footer, children }: Props): ReactNode {
  const { t } = useWords();
  const [closing, setClosing] = useState(false);
  const asked = closing ? discardQuestion(t, onClose, () => setClosing(false)) : question;
  const close = dirty ? () => setClosing(true) : onClose;
  return (
    <SheetFrame title={asked?.title ?? title} onDismiss={asked?.onCancel ?? close}>
      {asked ? <QuestionBody {...asked} /> : children}
      {!asked && !!footer && (
        <View style={[layout.pair, layout.column, styles.footer]}>{footer}</View>
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.xs, paddingBottom: spacing.lg } });
