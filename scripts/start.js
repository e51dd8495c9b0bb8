await import('./install.js');
await import('./build.js');

// Run in this process, so that a signal sent to `npm start` reaches the demo itself.
process.argv.splice(2, 0, 'demo');
await import('../dist/program/main.js');
