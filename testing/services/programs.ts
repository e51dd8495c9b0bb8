import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { eventually } from '../demoClient';

const isListening = port =>
  new Promise(resolve => {
    const socket = connect(port, '127.0.0.1');
    socket
      .on('connect', () => resolve(Boolean(socket.destroy())))
      .on('error', () => resolve(false));
  });

/** Runs a program until it listens on its loopback port. */
export async function startProgram(command, words, { port, env = {} }) {
  const child = spawn(command, words, { env: { ...process.env, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', text => (output += text));
  const exitCode = once(child, 'close').then(([code]) => code);
  await eventually(() => {
    if (child.exitCode !== null)
      throw new Error(`${command} exited with ${child.exitCode}: ${output}`);
    return isListening(port);
  }, `${command} to listen`);
  return {
    pid: child.pid,
    output: () => output,
    hasEndedByItself: () =>
      !child.killed && (child.exitCode ?? child.signalCode) !== null,
    /** Gives the exit code. */
    stop(signal = 'SIGKILL') {
      child.kill(signal);
      return exitCode;
    },
  };
}
