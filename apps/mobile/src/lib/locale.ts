/** A BCP 47 tag such as "es-UY". */
export function getDeviceLocale(): string {
  return new Intl.DateTimeFormat().resolvedOptions().locale;
}

/** An IANA name such as "America/Montevideo". */
export function getDeviceTimeZone(): string {
  // Hermes on Android may leave it out.
  const { timeZone = 'UTC' } = new Intl.DateTimeFormat().resolvedOptions();
  return timeZone;
}
