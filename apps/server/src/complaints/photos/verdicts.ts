/** How the converter's process says why it gave up. Node's own exit codes stop at 14. */
export const CONVERTER_EXIT = { tooManyPixels: 20, unreadable: 21 } as const;
