import { HOUR_MS } from '@keyturn/domain';
import { Router } from 'express';
import { JOBS } from '../src/jobs/index.js';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

function requireLoopback(request, response, next) {
  if (LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress)) next();
  else response.sendStatus(403);
}

/** Returns the `/dev` routes, which control the clock, run jobs and show the fakes' records. */
export function createDevRouter(services) {
  const { clock, pushGateway } = services;
  return Router()
    .use(requireLoopback)
    .post('/clock/advance', (request, response) => {
      const hours = Number(request.query.hours);
      if (!Number.isFinite(hours))
        return response.status(400).send('Query parameter hours must be a number');
      clock.advance(hours * HOUR_MS);
      return response.json({ now: clock.getNow() });
    })
    .post('/jobs/:name', async (request, response) => {
      const job = JOBS.find(({ name, cron }) => cron && name === request.params.name);
      if (!job) return response.status(404).send('No scheduled job has this name');
      await job.run(services);
      return response.sendStatus(204);
    })
    .get('/pushes', (_request, response) => response.json(pushGateway.listPushes()));
}
