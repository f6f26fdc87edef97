import { normalizeSearchText } from '@/lib/normalizeSearchText';

import countryNames from '../../../assets/cities/country-names.json';
import callingCodes from './callingCodes.json';

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  /** With its plus sign. */
  callingCode: string;
}

const FALLBACK_COUNTRY_CODE = 'US';

// On Hermes, localeCompare creates a platform collator at every call.
const collator = new Intl.Collator('en');

const namesByCode: Record<string, string> = countryNames;
const callingCodesByCode: Record<string, number> = callingCodes;

export function getCountry(code: string): Country {
  return { code, name: namesByCode[code] ?? code, callingCode: `+${callingCodesByCode[code]}` };
}

export function getDefaultCountryCode(locale: string): string {
  const region = locale.split('-').find((subtag) => subtag in callingCodesByCode);
  return region ?? FALLBACK_COUNTRY_CODE;
}

/** Matches a part of the name, or the start of the calling code. */
export function searchCountries(query: string): Country[] {
  const text = normalizeSearchText(query);
  return Object.keys(callingCodesByCode)
    .map(getCountry)
    .filter(
      ({ name, callingCode }) =>
        normalizeSearchText(name).includes(text) ||
        callingCode.startsWith(text.replace(/^\+?/, '+')),
    )
    .sort((first, second) => collator.compare(first.name, second.name));
}
