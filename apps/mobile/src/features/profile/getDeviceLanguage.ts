import type { Language } from '@/api/generated';
import { LANGUAGE_OPTIONS } from '@/features/books/languages';
import { getDeviceLocale } from '@/lib/locale';

export function getDeviceLanguage(): Language {
  const [languageSubtag] = getDeviceLocale().split('-');
  return LANGUAGE_OPTIONS.find(({ value }) => value === languageSubtag)?.value ?? 'en';
}
