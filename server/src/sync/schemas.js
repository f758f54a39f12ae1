import { LIMITS, MUTATION_TYPES } from '@keyturn/domain';
import { z } from 'zod';
import { errorSchema, idSchema } from '../http/schemas.js';
import { COLLECTIONS, listColumns } from './tables.js';

const instantSchema = z.iso.datetime({ offset: true });
const jsonObjectSchema = z.record(z.string(), z.unknown());

const SCHEMAS_BY_COLUMN_TYPE = {
  text: z.string(),
  uuid: z.uuid(),
  boolean: z.boolean(),
  integer: z.int32(),
  date: z.iso.date(),
  timestamptz: instantSchema,
  jsonb: jsonObjectSchema,
  'text[]': z.array(z.string()),
  'uuid[]': z.array(z.uuid().nullable()),
};

function createRowSchema(collection) {
  const entries = listColumns(collection).map(({ field, type, isNullable }) => {
    const schema = SCHEMAS_BY_COLUMN_TYPE[type];
    return [field, isNullable ? schema.nullable() : schema];
  });
  if (collection === 'turns') entries.push(['isSummary', z.boolean()]);
  return z
    .object(Object.fromEntries(entries))
    .partial()
    .required({ id: true })
    .meta({ id: `${collection}Row`, description: 'Fields that the role may not see are absent.' });
}

export const ROW_SCHEMAS = Object.fromEntries(
  COLLECTIONS.map((collection) => [collection, createRowSchema(collection)]),
);

export const changesSchema = z
  .object(
    Object.fromEntries(
      COLLECTIONS.map((collection) => [collection, z.array(ROW_SCHEMAS[collection])]),
    ),
  )
  .meta({ id: 'Changes' });

export const mutationSchema = z.object({
  id: idSchema,
  type: z.enum(MUTATION_TYPES),
  createdAt: instantSchema,
  args: jsonObjectSchema,
});

function describeMutation() {
  const { type, properties, required } = z.toJSONSchema(mutationSchema);
  return { type, properties, required };
}

/** Each mutation is validated separately, so that a malformed one is rejected alone. */
export const pushBodySchema = z.object({
  sentAt: instantSchema,
  mutations: z
    .array(z.unknown().meta(describeMutation()))
    .meta({ maxItems: LIMITS.pushMutationCount }),
});

export const pushResponseSchema = z.object({
  results: z.array(
    z.object({
      id: z.string().nullable(),
      status: z.enum(['applied', 'rejected']),
      error: errorSchema.optional(),
    }),
  ),
});

export const pullResponseSchema = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  requiresReset: z.boolean(),
  changes: changesSchema,
  removedTurnIds: z.array(z.string()),
});
