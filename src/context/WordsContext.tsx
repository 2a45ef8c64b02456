import { useLocales } from 'expo-localization';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { chooseLanguage, createWords, type Words } from '../i18n';
import { requiredContext } from './requiredContext';
import { useNotebookState } from './RuntimeContext';

const [WordsContext, useWords] = requiredContext<Words>('The wording');

export { useWords };

export function WordsProvider({ children }: PropsWithChildren): ReactNode {
  const choice = useNotebookState((state) => state.settings.language);
  const currencyLabel = useNotebookState((state) => state.settings.currencyLabel);
  const language = chooseLanguage(choice, useLocales());
  const words = useMemo(() => createWords(language, currencyLabel), [language, currencyLabel]);
  return <WordsContext value={words}>{children}</WordsContext>;
}
