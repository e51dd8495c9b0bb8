const SECRET_FIELD = /key|code|token|secret|password|digits/i;
/** A token's 20 digits or a meter's key, however they are grouped. */
const SECRET_RUN = /[\p{Nd}a-f](?:[\s:.-]{0,3}[\p{Nd}a-f]){19,}/giu;
const UNSTORABLE = /[\0\p{Surrogate}]/gu;
const HIDDEN = '[hidden]';

const MOST_CHARACTERS = 2_000;
const MOST_ITEMS = 10;
const MOST_FIELDS = 30;
const MOST_DEPTH = 4;

export const textWithoutSecrets = (text: string) =>
  text
    .slice(0, MOST_CHARACTERS)
    .replace(SECRET_RUN, HIDDEN)
    .replace(UNSTORABLE, '');

function valueWithoutSecrets(value: unknown, depth: number): unknown {
  if (typeof value === 'string') return textWithoutSecrets(value);
  if (typeof value !== 'object' || value === null) return value;
  if (depth >= MOST_DEPTH) return HIDDEN;
  if (!Array.isArray(value)) return fieldsWithoutSecrets(value, depth);
  return value.length > MOST_ITEMS
    ? `${value.length} rows`
    : value.map(item => valueWithoutSecrets(item, depth + 1));
}

/** A short copy of a request's body that is safe to keep for good. */
export const fieldsWithoutSecrets = (
  fields: object,
  depth = 0,
): Record<string, unknown> =>
  Object.fromEntries(
    Object.entries(fields)
      .slice(0, MOST_FIELDS)
      .map(([name, value]) => [
        textWithoutSecrets(name),
        SECRET_FIELD.test(name)
          ? HIDDEN
          : valueWithoutSecrets(value, depth + 1),
      ]),
  );
