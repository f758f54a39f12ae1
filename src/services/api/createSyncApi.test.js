import { createSyncApi } from './createSyncApi';

const PUSH_BODY = { sentAt: '2027-03-01T15:00:00.000Z', mutations: [{ id: 'a' }, { id: 'b' }] };
const [APPLIED_A, APPLIED_B] = ['a', 'b'].map((id) => ({ id, status: 'applied' }));

const createApi = (responseBody) => createSyncApi(async () => responseBody);

describe('pushMutations', () => {
  it('accepts one result for each mutation', async () => {
    const results = [APPLIED_A, { id: 'b', status: 'rejected', error: { code: 'forbidden' } }];

    expect(await createApi({ results }).pushMutations(PUSH_BODY)).toEqual({ results });
  });

  it.each([
    ['too few results', [APPLIED_A]],
    ['too many results', [APPLIED_A, APPLIED_B, { id: 'c', status: 'applied' }]],
    ['results in another order', [APPLIED_B, APPLIED_A]],
    ['an unknown status', [APPLIED_A, { id: 'b', status: 'deferred' }]],
    ['null as a result', [APPLIED_A, null]],
  ])('treats a response with %s as unreachable', async (_description, results) => {
    await expect(createApi({ results }).pushMutations(PUSH_BODY)).rejects.toMatchObject({
      code: 'unreachable',
    });
  });
});

describe.each([[{ success: true }], [null]])('the foreign response %j', (responseBody) => {
  it.each([
    ['pullChanges', [null]],
    ['pushMutations', [PUSH_BODY]],
    ['getTurn', ['turn']],
    ['uploadPhoto', ['evidence', 'bytes']],
  ])('makes %s fail as unreachable', async (operationName, parameters) => {
    await expect(createApi(responseBody)[operationName](...parameters)).rejects.toMatchObject({
      code: 'unreachable',
    });
  });
});
