import type { Command } from 'commander';

/** Each adds its commands to the program. They reach the server only through its API. */
export const backOfficeCommands: ((program: Command) => void)[] = [];
