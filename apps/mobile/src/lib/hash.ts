const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a over UTF-16 code units. */
function hashString(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  // FNV's low bits depend only on the low bits of the input, so fold the high bits in.
  return (hash ^ (hash >>> 16)) >>> 0;
}

/** Returns the same element for the same seed on every device. */
export function selectByHash<Element>(
  elements: readonly [Element, ...Element[]],
  seed: string,
): Element {
  return elements[hashString(seed) % elements.length] ?? elements[0];
}
