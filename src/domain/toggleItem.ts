/** Adds `item` to `selection` or removes it. The result is in the order of `options`. */
export function toggleItem<Item>(
  options: readonly Item[],
  selection: readonly Item[],
  item: Item,
): Item[] {
  return options.filter((option) => selection.includes(option) !== (option === item));
}
