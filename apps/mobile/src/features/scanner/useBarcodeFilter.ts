import { useRef } from 'react';

const REPEAT_INTERVAL_MS = 2_000;

/** The camera reports a barcode in every frame. The returned predicate is true once for each showing. */
export function useBarcodeFilter(): (value: string) => boolean {
  const lastSeenTimesRef = useRef(new Map<string, number>());

  return (value) => {
    const now = Date.now();
    const lastSeenTime = lastSeenTimesRef.current.get(value) ?? -Infinity;
    lastSeenTimesRef.current.set(value, now);
    return now - lastSeenTime > REPEAT_INTERVAL_MS;
  };
}
