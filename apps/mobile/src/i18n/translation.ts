import type { words } from './en';

type Reworded<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : Reworded<English[Key]>;
};

/** Every key of the English, and no other. */
export type Translation = Reworded<typeof words>;

/** Names only. moment's own locales also change digits, even in the dates that go to the server. */
export interface Calendar {
  months: string[];
  monthsShort: string[];
  /** From Sunday. */
  weekdays: string[];
  weekdaysShort: string[];
  meridiem(hour: number): string;
}
