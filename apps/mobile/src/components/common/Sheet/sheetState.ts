import { createContext } from 'react';
import { create } from 'zustand';

/** A field inside a sheet must tell the sheet about the keyboard. */
export const InsideSheet = createContext(false);

/** While any sheet is open, screen readers skip the screen under it. */
export const useOpenSheets = create(() => ({ count: 0 }));

export function countOpenSheet() {
  const add = (step: number) =>
    useOpenSheets.setState(({ count }) => ({ count: count + step }));
  add(1);
  return () => add(-1);
}
