import { useEffect, useState } from 'react';

const CONFIRM_MS = 1_500;
const TICK = 'M5 12.5l4.5 4.5L19 7.5';
const SHEETS =
  'M11 9h7a2 2 0 0 1 2 2v7a2 2 0 0 1-2 2h-7a2 2 0 0 1-2-2v-7a2 2 0 0 1 2-2zM5 15a2 2 0 0 1-1-2V6a2 2 0 0 1 2-2h7a2 2 0 0 1 2 1';

/** Browsers offer no clipboard to a plain-HTTP page from another computer; there the text stays selectable. */
export function Copyable({ text }: { text: string }) {
  const [copied, setCopied] = useState(false);
  useEffect(() => {
    if (!copied) return;
    const timer = setTimeout(() => setCopied(false), CONFIRM_MS);
    return () => clearTimeout(timer);
  }, [copied]);

  if (!isSecureContext) return <b>{text}</b>;
  return (
    <button
      type="button"
      className="copyable"
      aria-label={`${copied ? 'Copied' : 'Copy'} ${text}`}
      onClick={() =>
        navigator.clipboard.writeText(text).then(() => setCopied(true))
      }>
      {text}
      <svg viewBox="0 0 24 24" aria-hidden="true">
        <path d={copied ? TICK : SHEETS} />
      </svg>
    </button>
  );
}
