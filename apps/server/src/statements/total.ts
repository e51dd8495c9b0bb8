export const total = <Item>(items: Item[], value: (item: Item) => number) =>
  items.reduce((sum, item) => sum + value(item), 0);

export const sumOf = (items: { amount: number }[]) =>
  total(items, ({ amount }) => amount);
