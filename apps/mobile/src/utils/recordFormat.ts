/** How a stored record has changed from release to release. */
export interface RecordFormat<Value> {
  /**
   * Oldest first: the first step turns version 1 into version 2. To change a
   * format, add a step at the end. Never edit or remove a released one.
   */
  migrations?: [...((older: never) => unknown)[], (older: never) => Value];
  /** Joins two copies, which may overlap. By default the later one stands. */
  join?: (earlier: Value, later: Value) => Value;
}

/**
 * Text that this release cannot read stays where it is, and the record goes
 * under the next key. A release that can read both copies joins them.
 */
export const copyKey = (name: string, position: number) =>
  position === 0 ? name : `${name}.${position + 1}`;

const versionOf = <Value>({ migrations }: RecordFormat<Value>) =>
  1 + (migrations?.length ?? 0);

export const encodeRecord = <Value>(
  format: RecordFormat<Value>,
  value: Value,
) => JSON.stringify({ version: versionOf(format), value });

/** Undefined if the text is damaged, comes from a later release or defeats a migration. */
function decodeRecord<Value>(format: RecordFormat<Value>, text: string) {
  try {
    const { version, value } = JSON.parse(text) as {
      version: number;
      value: unknown;
    };
    const isKnown =
      Number.isInteger(version) && version >= 1 && version <= versionOf(format);
    if (!isKnown || value === undefined) return undefined;
    return (format.migrations ?? [])
      .slice(version - 1)
      .reduce<unknown>((older, step) => step(older as never), value) as Value;
  } catch {
    return undefined;
  }
}

/** Sorts out the texts found under a record's keys, given in the order of `copyKey`. */
export function openCopies<Value>(
  name: string,
  format: RecordFormat<Value>,
  texts: string[],
) {
  const readable: { key: string; value: Value }[] = [];
  const unreadableKeys: string[] = [];
  texts.forEach((text, position) => {
    const key = copyKey(name, position);
    const value = decodeRecord(format, text);
    if (value === undefined) unreadableKeys.push(key);
    else readable.push({ key, value });
  });
  const [keyToWrite = copyKey(name, texts.length), ...laterKeys] = readable.map(
    ({ key }) => key,
  );
  // A search stops at the first empty key, so the last copy is the first to go.
  return {
    readable,
    unreadableKeys,
    keyToWrite,
    spareKeys: laterKeys.reverse(),
  };
}

export const joinCopies = <Value>(
  { join = (_earlier, later) => later }: RecordFormat<Value>,
  values: Value[],
) => (values.length > 0 ? values.reduce((all, next) => join(all, next)) : null);

/** For a `join`: every item once, and the later list's where both have it. */
export const joinLists = <Item>(
  earlier: Item[],
  later: Item[],
  keyOf: (item: Item) => string,
) => [
  ...new Map([...earlier, ...later].map(item => [keyOf(item), item])).values(),
];
