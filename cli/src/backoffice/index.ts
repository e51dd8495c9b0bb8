import type { Command } from 'commander';
import { addComplaintCommands } from './complaints';
import { addLinkCommands } from './links';

/** Each adds its commands to the program. They reach the server only through its API. */
export const backOfficeCommands: ((program: Command) => void)[] = [
  addComplaintCommands,
  addLinkCommands,
];
