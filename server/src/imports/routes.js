import { LIMITS } from '@keyturn/domain';
import { previewImport } from './previewImport.js';
import { previewOptionsSchema, previewSchema } from './schemas.js';

export const importRoutes = [
  {
    operationId: 'previewImport',
    summary: 'Read the unit rows of a CSV or XLSX file without storing anything',
    method: 'post',
    path: '/imports/preview',
    permission: 'editTurn',
    requiresSubscription: true,
    upload: { field: 'file', maxBytes: LIMITS.importBytes },
    body: previewOptionsSchema,
    response: previewSchema,
    async handle({ auth, file, body }, { database }) {
      const properties = await database('properties')
        .where({ workspaceId: auth.workspace.id, deleted: false })
        .select('name');
      return previewImport(file.buffer, { ...body, properties });
    },
  },
];
