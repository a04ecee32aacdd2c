import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Starts `redis-server` from PATH, without persistence, on a loopback `port`. */
export async function startRedisServer(port) {
  const child = spawn(
    'redis-server',
    ['--bind', '127.0.0.1', '--port', String(port), '--save', ''],
    { stdio: ['ignore', 'pipe', 'inherit'] }
  );
  await new Promise((resolve, reject) => {
    child.stdout.on('data', (output) => {
      if (output.includes('Ready to accept connections')) resolve();
    });
    child.on('error', reject);
    child.on('exit', (code) =>
      reject(new Error(`redis-server exited with code ${code}`))
    );
  });

  return {
    url: `redis://127.0.0.1:${port}`,
    sendSignal: (signal) => child.kill(signal),
    async stop() {
      if (child.kill('SIGKILL')) await once(child, 'exit');
    },
  };
}
