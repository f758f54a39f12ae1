import { randomUUID } from 'node:crypto';
import { LIMITS, MUTATION_TYPES } from '@keyturn/domain';
import { buildSampleMutations } from '@keyturn/domain/test/support/buildSampleMutations.js';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { createSyncTeam } from '../support/createSyncTeam.js';
import { useTestServer } from '../support/useTestServer.js';
import { corruptValue, listBoundaryVariants, PROPERTY_OPTIONS } from './corruptValue.js';

const TECH_TYPES = ['requestExtension', 'withdrawExtension'];
const BATCH_SIZE = 10;

const server = useTestServer();
let team;

beforeAll(async () => {
  team = await createSyncTeam(server);
});

function expectNoDefect(results, inputs) {
  expect(results).toHaveLength(inputs.length);
  expect(inputs.filter((_input, index) => results[index].error?.code === 'internal_error')).toEqual(
    [],
  );
}

async function createSampleArgs() {
  const sample = buildSampleMutations({ propertyId: team.property.id, vendorId: team.vendor.id });
  await team.manager.pushMutations(sample.setupMutations);
  await team.tech.pushMutations([sample.techSetupMutation]);
  return sample.argsByType;
}

describe.each(MUTATION_TYPES)('%s', (type) => {
  function pushVariants(variants) {
    const client = TECH_TYPES.includes(type) ? team.tech : team.manager;
    return client.pushMutations(variants.map((args) => ({ type, args })));
  }

  it('is applied with valid arguments', async () => {
    const argsByType = await createSampleArgs();

    expect(await pushVariants([argsByType[type]])).toMatchObject([{ status: 'applied' }]);
  });

  it('is applied or rejected by a rule with a boundary value in any argument', async () => {
    const argsByType = await createSampleArgs();
    const variants = listBoundaryVariants(argsByType[type]);

    while (variants.length > 0) {
      const batch = variants.splice(0, LIMITS.pushMutationCount);
      expectNoDefect(await pushVariants(batch), batch);
    }
  });

  it('is applied or rejected by a rule with randomly corrupted arguments', async () => {
    const argsByType = await createSampleArgs();
    const variantArbitrary = corruptValue(
      argsByType[type],
      Object.values(argsByType).flatMap(Object.values),
    );
    const batchArbitrary = fc.array(variantArbitrary, { minLength: BATCH_SIZE });

    await fc.assert(
      fc.asyncProperty(batchArbitrary, async (batch) =>
        expectNoDefect(await pushVariants(batch), batch),
      ),
      { ...PROPERTY_OPTIONS, numRuns: Math.ceil(PROPERTY_OPTIONS.numRuns / BATCH_SIZE) },
    );
  });
});

it('returns one result for a mutation with a boundary value in any of its fields', async () => {
  const { addComment } = await createSampleArgs();
  const sentAt = new Date().toISOString();
  const validMutation = { id: 'unique', type: 'addComment', createdAt: sentAt, args: addComment };
  const mutations = listBoundaryVariants(validMutation).map((mutation) =>
    mutation?.id === validMutation.id ? { ...mutation, id: randomUUID() } : mutation,
  );

  const { body } = await team.manager.request.post('/sync').send({ sentAt, mutations }).expect(200);

  expectNoDefect(body.results, mutations);
});
