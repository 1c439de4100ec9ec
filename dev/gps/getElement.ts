/** Like Array.prototype.at, but throws for an index that is out of range. */
export function getElement<Item>(items: Item[], index: number): Item {
  const item = items.at(index);
  if (item === undefined) {
    throw new RangeError(`index ${index} is out of range for ${items.length} items`);
  }
  return item;
}
