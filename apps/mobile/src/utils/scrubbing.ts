const PRIVATE_TEXT = [
  // E-mail addresses.
  /[^\s@"'<>]+@[^\s@"'<>]+/g,
  // Ids and session tokens: long words that are not just a name in the code.
  /\b(?=[\w-]*[\d_-])[\w-]{16,}|\b[A-Za-z]{32,}/g,
  // Codes, credit tokens, phone and consumer numbers, however they are grouped.
  /\+?[\d\u0966-\u096f](?:[\s-]?[\d\u0966-\u096f]){3,}/g,
];

/** Hides whatever in an error's text could identify a customer or be spent. */
export const withoutPrivateText = (text: string) =>
  PRIVATE_TEXT.reduce(
    (scrubbed, pattern) => scrubbed.replace(pattern, '[hidden]'),
    text.slice(0, 1000).replace(/(\/payments\/)[^\s/]+/g, '$1[hidden]'),
  );
