/**
 * Returns a version 4 UUID. React Native has no `crypto` global; these ids only make writes
 * idempotent and grant no access, so `Math.random` is sufficient.
 */
export function generateUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (placeholder) => {
    const digit = Math.floor(Math.random() * 16);
    return (placeholder === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}
