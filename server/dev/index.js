import { seedDemoWorkspace } from './demo/seedDemoWorkspace.js';
import { DEV_ENVIRONMENT } from './environment.js';
import { startDevServer } from './startDevServer.js';

const CONNECTION_ERROR_CODES = ['ECONNREFUSED', 'ENOTFOUND', '28000', '28P01'];

const databaseUrl = new URL(DEV_ENVIRONMENT.DATABASE_URL);

try {
  const server = await startDevServer({
    databaseName: databaseUrl.pathname.slice(1) || 'keyturn_dev',
  });
  await seedDemoWorkspace(server.services);
  const { publicUrl, port } = server.services.config;
  console.log(`API: ${publicUrl}`);
  console.log(`Mail inbox: http://localhost:${port}/dev/inbox`);
} catch (error) {
  if (!CONNECTION_ERROR_CODES.includes(error.code)) throw error;
  console.error(
    `Cannot connect to PostgreSQL at ${databaseUrl.host} (${error.code}): start it, or set DATABASE_URL in .env`,
  );
  process.exit(1);
}
