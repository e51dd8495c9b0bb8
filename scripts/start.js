await import('./install.js');
await import('./build.js');

// A signal sent to npm alone ends the shell between us without reaching the demo.
const shell = process.ppid;
setInterval(() => {
  if (process.ppid !== shell) process.kill(process.pid, 'SIGTERM');
}, 500).unref();

process.argv.splice(2, 0, 'demo');
await import('../dist/program/main.js');
