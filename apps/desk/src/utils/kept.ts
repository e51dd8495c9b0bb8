/** A text that the browser keeps, the same in each of the desk's tabs. */
function kept(name: string) {
  const key = `desk:${name}`;
  return {
    get: () => localStorage.getItem(key),
    set(value: string | null) {
      if (value === null) localStorage.removeItem(key);
      else localStorage.setItem(key, value);
      // The browser tells every tab but the one that wrote.
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    watch(listener: () => void) {
      const hear = (event: StorageEvent) => {
        if ((event.key ?? key) === key) listener();
      };
      window.addEventListener('storage', hear);
      return () => window.removeEventListener('storage', hear);
    },
  };
}

export type Kept = ReturnType<typeof kept>;

export const session = kept('session');
export const sessionLapsed = kept('sessionLapsed');
export const appearance = kept('appearance');
export const shortcutsOff = kept('shortcutsOff');
