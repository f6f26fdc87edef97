/** A BCP 47 tag such as "es-UY". */
export function getDeviceLocale(): string {
  return new Intl.DateTimeFormat().resolvedOptions().locale;
}
