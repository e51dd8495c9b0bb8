import { useEffect } from 'react';
import { shortcutsOff } from '../utils/kept';

/** Single keys, heard only while nobody is typing and no dialog is open. */
export function useShortcuts(keys: Record<string, () => void>): void {
  useEffect(() => {
    function hear(event: KeyboardEvent) {
      const isBusy =
        event.ctrlKey ||
        event.metaKey ||
        event.altKey ||
        shortcutsOff.get() ||
        document.querySelector(
          'dialog[open], :is(input, textarea, select):focus',
        );
      if (isBusy || !Object.hasOwn(keys, event.key)) return;
      event.preventDefault();
      keys[event.key]?.();
    }
    document.addEventListener('keydown', hear);
    return () => document.removeEventListener('keydown', hear);
  });
}
