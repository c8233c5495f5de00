const BATCH_SIZE = 2000;

/** Maps `items`, and yields to the event loop between batches so that a progress bar can render. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  onProgress: (mappedCount: number) => void,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    if (index > 0 && index % BATCH_SIZE === 0) {
      onProgress(index);
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    results.push(mapItem(item, index));
  }
  return results;
}
