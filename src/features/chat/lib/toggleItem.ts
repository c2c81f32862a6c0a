export function toggleItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  const otherItems = items.filter(({ id }) => id !== item.id);
  return otherItems.length < items.length ? otherItems : [...items, item];
}
