import { existsSync } from 'node:fs';
import { concurrently } from 'concurrently';
import dotenv from 'dotenv';

if (!existsSync('server/node_modules')) {
  console.error('The server packages are missing: run `npm ci --prefix server`');
  process.exit(1);
}

dotenv.config({ quiet: true });
const metroEnvironment = {
  EXPO_PUBLIC_API_PORT: process.env.PORT ?? '4000',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

const { result } = concurrently(
  [
    { name: 'api', command: 'node server/dev/index.js' },
    {
      name: 'app',
      command: 'expo start dev --dev-client --offline --port 8081',
      env: metroEnvironment,
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
result.catch(() => {
  process.exitCode = 1;
});
