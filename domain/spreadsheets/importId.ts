const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

function hashText(text: string, seed: number): string {
  let hash = seed;
  for (let index = 0; index < text.length; index += 1)
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  return (hash >>> 0).toString(36);
}

/**
 * The same `key` gives the same id on every import and every phone, so a record is recognized even after it
 * was edited. Two 32-bit FNV-1a hashes are chained, because 50,000 rows would collide in one.
 */
export function createImportId(key: string): string {
  const firstHash = hashText(key, FNV_OFFSET_BASIS);
  return `import-${firstHash}-${hashText(key, Number.parseInt(firstHash, 36))}`;
}
