/** Returns the value that all `items` have, or undefined if they differ or there are none. */
export function getCommonValue<Item, Value>(
  items: readonly Item[],
  getValue: (item: Item) => Value,
): Value | undefined {
  const values = new Set(items.map(getValue));
  return values.size === 1 ? [...values][0] : undefined;
}
