import { z } from 'zod';
import { ApiError } from '../http/ApiError.js';

async function checkHealth(_input, { database, logger }) {
  try {
    await database.raw('select 1');
    return { status: 'ok' };
  } catch (error) {
    logger.error({ err: error }, 'Health check failed');
    throw new ApiError('service_unavailable', 'PostgreSQL does not respond');
  }
}

export const healthRoutes = [
  {
    operationId: 'checkHealth',
    summary: 'Check that PostgreSQL responds',
    method: 'get',
    path: '/health',
    authentication: 'none',
    response: z.object({ status: z.literal('ok') }),
    handle: checkHealth,
  },
];
