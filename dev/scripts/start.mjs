import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import dotenv from 'dotenv';

// lan-network has no `import` entry point.
const { lanNetwork } = createRequire(import.meta.url)('lan-network');

const METRO_PORT = '8081';

if (!existsSync('server/node_modules')) {
  console.error('The server packages are missing: run `npm ci --prefix server`');
  process.exit(1);
}

dotenv.config({ quiet: true });
const apiPort = process.env.PORT ?? '4000';
const { address: lanAddress } = await lanNetwork();
// E-mailed links start with this address, and `localhost` would not open on a phone.
process.env.PUBLIC_URL ??= `http://${lanAddress}:${apiPort}`;

// The API runs in this process. It exits with one line if PostgreSQL is unreachable.
await import('../../server/dev/index.js');
console.log(`Browser preview: http://localhost:${METRO_PORT}`);
console.log(`Phone (development build): http://${lanAddress}:${METRO_PORT}`);

const metro = spawn('expo', ['start', 'dev', '--dev-client', '--offline', '--port', METRO_PORT], {
  env: { ...process.env, EXPO_PUBLIC_API_PORT: apiPort, EXPO_UNSTABLE_HEADLESS: '1' },
  stdio: 'inherit',
  shell: process.platform === 'win32',
});
metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
process.on('exit', () => metro.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => metro.kill(signal));
