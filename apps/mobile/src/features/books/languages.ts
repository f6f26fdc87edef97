import type { Language } from '@/api/generated';

// Hermes has no Intl.DisplayNames.
import languageNames from './languageNames.json';

const LANGUAGE_NAMES: Record<string, string> = languageNames satisfies Record<Language, string>;

export interface LanguageOption {
  value: Language;
  label: string;
}

/** Sorted by name. */
export const LANGUAGE_OPTIONS: LanguageOption[] = Object.entries(languageNames)
  .map(([code, name]) => ({ value: code as Language, label: name }))
  .sort((first, second) => (first.label < second.label ? -1 : 1));

export function getLanguageName(code: string): string {
  return LANGUAGE_NAMES[code] ?? 'Unknown language';
}
