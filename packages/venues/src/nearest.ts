/** The first of the nearest items within the limit. */
export function nearest<Item>(
  items: readonly Item[],
  metresTo: (item: Item) => number,
  limitM: number,
): Item | undefined {
  let best: { item: Item; distanceM: number } | undefined;
  for (const item of items) {
    const distanceM = metresTo(item);
    if (distanceM <= limitM && (!best || distanceM < best.distanceM)) best = { item, distanceM };
  }
  return best?.item;
}
