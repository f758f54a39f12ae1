import { SUBSCRIPTION_STATES } from '@keyturn/domain';
import { z } from 'zod';
import { setSubscription } from '../src/billing/setSubscription.js';
import { systemClock } from '../src/clock.js';
import { loadDatabaseUrl } from '../src/config.js';
import { createDatabase } from '../src/database/createDatabase.js';
import { emailSchema } from '../src/http/schemas.js';

const USAGE = `Usage: npm run set-subscription -- <workspace id | PM's e-mail> <${SUBSCRIPTION_STATES.join(' | ')}> [last day, YYYY-MM-DD in UTC]`;

const argumentsSchema = z.tuple([
  z.union([z.uuid(), emailSchema]),
  z.enum(SUBSCRIPTION_STATES),
  z.iso.date().optional(),
]);

async function getWorkspace(database, idOrEmail) {
  const managedIds = database('members')
    .where({ email: idOrEmail, role: 'PM', active: true })
    .select('workspaceId');
  const workspaces = await database('workspaces').whereIn(
    'id',
    idOrEmail.includes('@') ? managedIds : [idOrEmail],
  );
  if (workspaces.length === 1) return workspaces[0];
  const candidates = workspaces.map(({ id, name }) => `\n${id} ${name}`).join('');
  throw new Error(`Expected 1 workspace for ${idOrEmail}, found ${workspaces.length}${candidates}`);
}

async function runCommand(commandArguments) {
  const { data, error } = argumentsSchema.safeParse(commandArguments);
  if (error) throw new Error(USAGE);
  const [idOrEmail, state, lastDay] = data;

  const database = createDatabase({ databaseUrl: loadDatabaseUrl(process.env) });
  try {
    const { id, name } = await getWorkspace(database, idOrEmail);
    const endsAt = lastDay && `${lastDay}T23:59:59.999Z`;
    await setSubscription({ database, clock: systemClock }, id, { state, endsAt });
    console.log(`${name} (${id}) is now ${state}`);
  } finally {
    await database.destroy();
  }
}

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  console.error(error.message || error.code);
  process.exitCode = 1;
}
