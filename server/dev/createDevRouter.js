import { HOUR_MS, SUBSCRIPTION_STATES } from '@keyturn/domain';
import { Router } from 'express';
import { setSubscription } from '../src/billing/setSubscription.js';
import { JOBS } from '../src/jobs/index.js';
import { renderInboxPage } from './renderInboxPage.js';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

function requireLoopback(request, response, next) {
  if (LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress)) next();
  else response.sendStatus(403);
}

/** Returns the `/dev` routes, which control the clock and subscriptions, run jobs, and show pushes and mail. */
export function createDevRouter(services, inbox) {
  const { clock, database, pushGateway } = services;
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
    .post('/workspaces/:id/subscription', async (request, response) => {
      const { state } = request.query;
      if (!SUBSCRIPTION_STATES.includes(state)) {
        return response
          .status(400)
          .send(`Query parameter state must be one of ${SUBSCRIPTION_STATES}`);
      }
      const workspace = await database('workspaces')
        .whereRaw('id::text = ?', [request.params.id])
        .first('id');
      if (!workspace) return response.status(404).send('No workspace has this id');
      await setSubscription(services, workspace.id, { state });
      return response.sendStatus(204);
    })
    .get('/inbox', (_request, response) => response.send(renderInboxPage(inbox.listMessages())))
    .get('/inbox/:index', (request, response) => {
      const message = inbox.listMessages()[Number(request.params.index)];
      if (!message) return response.status(404).send('No message has this index');
      return response.send(message.html);
    })
    .get('/pushes', (_request, response) => response.json(pushGateway.listPushes()));
}
