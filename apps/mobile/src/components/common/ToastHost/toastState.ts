import { create } from 'zustand';

/** A toast takes the title's place, and the title bar grows to hold it. The height is 0 while none shows. */
export const useToastRoom = create(() => ({ height: 0 }));
