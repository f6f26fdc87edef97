/** Returns a copy of `values` with `value` removed if it was present, and appended otherwise. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
