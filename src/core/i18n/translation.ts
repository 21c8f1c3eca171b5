import { DICTIONARIES, type Dictionary, type Language } from './dictionary';
import { createFormatters, type Formatters } from './formatters';

/** A line or a station. */
export interface BilingualName {
  readonly name: string;
  readonly nameJa: string;
}

export interface Translation extends Formatters {
  readonly language: Language;
  readonly text: Dictionary;
  readonly getName: (subject: BilingualName) => string;
  /** The name in the other language, which signs show beneath the first. */
  readonly getAlternateName: (subject: BilingualName) => string;
}

export function createTranslation(language: Language): Translation {
  const isJapanese = language === 'ja';
  return {
    ...createFormatters(language),
    language,
    text: DICTIONARIES[language],
    getName: ({ name, nameJa }) => (isJapanese ? nameJa : name),
    getAlternateName: ({ name, nameJa }) => (isJapanese ? name : nameJa),
  };
}
