import type { Plugin } from 'vite';

export function recordLibraries(build: string): Plugin;
