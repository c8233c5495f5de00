/** Omits the items without a `varietyId`. */
export function groupByVariety<Item extends { varietyId?: string }>(
  items: readonly Item[],
): ReadonlyMap<string, readonly Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    if (item.varietyId === undefined) continue;
    const group = groups.get(item.varietyId);
    if (group === undefined) groups.set(item.varietyId, [item]);
    else group.push(item);
  }
  return groups;
}
