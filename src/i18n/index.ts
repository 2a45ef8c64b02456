import { createInstance, type TFunction } from 'i18next';
import type { LanguageChoice } from '../domain/model';
import { en } from './en';
import { createFormats, type Formats } from './formats';
import { ko } from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = Exclude<LanguageChoice, 'device'>;
export type Translate = TFunction;
export type Words = Formats & { t: Translate; currencyLabel: string };

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en }, ko: { translation: ko } },
  lng: 'en',
  initAsync: false,
  // Users' text goes in as it is: never escaped, and never read for further placeholders.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export function chooseLanguage(
  choice: LanguageChoice,
  deviceLocales: readonly { languageCode: string | null }[],
): Language {
  if (choice !== 'device') return choice;
  return (
    deviceLocales
      .map(({ languageCode }) => languageCode)
      .find((code) => code === 'en' || code === 'ko') ?? 'en'
  );
}

export function createWords(language: Language, currencyLabel: string): Words {
  const t = i18n.getFixedT(language);
  return { t, currencyLabel, ...createFormats(t, language, currencyLabel) };
}
