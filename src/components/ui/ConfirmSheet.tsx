import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../context/WordsContext';
import type { Translate } from '../../i18n';
import { layout } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ScrollBody } from './ScrollBody';
import { SheetFrame } from './SheetFrame';

export type Question = {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

export function discardQuestion(
  t: Translate,
  onConfirm: () => void,
  onCancel: () => void,
): Question {
  return {
    title: t('discard.title'),
    body: t('discard.body'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
    onConfirm,
    onCancel,
  };
}

export function QuestionBody({
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: Question): ReactNode {
  const { t } = useWords();
  return (
    <ScrollBody>
      <AppText color="secondary">{body}</AppText>
      <View style={layout.pair}>
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onCancel}
          style={layout.fill}
        />
        <Button variant="danger" label={confirmLabel} onPress={onConfirm} style={layout.fill} />
      </View>
    </ScrollBody>
  );
}

export function ConfirmSheet(question: Question): ReactNode {
  return (
    <SheetFrame title={question.title} onDismiss={question.onCancel}>
      <QuestionBody {...question} />
    </SheetFrame>
  );
}
