import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

const KEPT_LINES = 200;

/** Runs a server's entry point as a child process, and waits for it to log its address. */
export async function startServerProcess(entry: string, env: NodeJS.ProcessEnv) {
  const loader = entry.endsWith('.ts') ? ['--import', '@swc-node/register/esm-register'] : [];
  const child = spawn(process.execPath, [...loader, entry], {
    cwd: ROOT,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const killWithParent = () => child.kill('SIGKILL');
  process.once('exit', killWithParent);
  const ended = once(child, 'close').then(() => {
    process.off('exit', killWithParent);
    return child.exitCode ?? child.signalCode;
  });

  const lines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        if (lines.push(line) > KEPT_LINES) lines.shift();
        if (line.includes('"msg":"listening"')) resolve(JSON.parse(line).url);
      });
    }
    ended.then((end) => reject(new Error(`${entry} ended with ${end}\n${lines.join('\n')}`)));
  });

  return {
    url,
    /** The latest lines that it printed. */
    lines,
    /** Resolves to the exit code, or to the signal that ended it. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
