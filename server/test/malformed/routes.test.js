import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { ROUTES } from '../../src/routes.js';
import { createSyncTeam } from '../support/createSyncTeam.js';
import { buildPhotoAction, SMALL_JPEG } from '../support/photos.js';
import { useTestServer } from '../support/useTestServer.js';
import { createEmail, TEST_PASSWORD } from '../support/workspaces.js';
import {
  corruptValue,
  createValueArbitrary,
  listBoundaryVariants,
  PROPERTY_OPTIONS,
} from './corruptValue.js';

const SAMPLE_CSV = Buffer.from('Unit,Move-out\n204,2027-03-01\n');
const FILE_PREFIXES = [
  Buffer.alloc(0),
  SMALL_JPEG.subarray(0, 200),
  Buffer.from('PK\x03\x04'),
  SAMPLE_CSV,
];
const RAW_HEADERS = [
  { 'Content-Type': 'application/json' },
  { 'Content-Type': 'application/json; charset=utf-9' },
  { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
  { 'Content-Type': 'application/json', 'Content-Encoding': 'unknown' },
  { 'Content-Type': 'multipart/form-data' },
  { 'Content-Type': 'multipart/form-data; boundary=a' },
  { 'Content-Type': ';', 'Accept-Language': ';q=,', 'Accept-Encoding': ';' },
];

const server = useTestServer();
let team;
let evidenceId;

async function createFixtures() {
  team = await createSyncTeam(server);
  const { type, args } = buildPhotoAction(await team.createTurn());
  await team.manager.applyMutation(type, args);
  evidenceId = args.evidence.id;
}

/** Returns a value that fits `jsonSchema`, so that a corrupted copy reaches the route's handler. */
function buildSampleValue(jsonSchema, field) {
  const valuesByField = {
    email: createEmail(),
    password: TEST_PASSWORD,
    role: 'Tech',
    propertyIds: [team.property.id],
    vendorId: team.vendor.id,
    memberId: team.manager.member.id,
    refreshToken: team.manager.session.refreshToken,
    sentAt: new Date().toISOString(),
  };
  if (field in valuesByField) return valuesByField[field];
  if (jsonSchema.properties) {
    const entries = Object.entries(jsonSchema.properties);
    return Object.fromEntries(entries.map(([key, schema]) => [key, buildSampleValue(schema, key)]));
  }
  return (
    jsonSchema.enum?.[0] ?? { array: [], boolean: false, integer: 1 }[jsonSchema.type] ?? 'sample'
  );
}

function buildSample(schema) {
  return buildSampleValue(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }));
}

function convertToText(value) {
  return typeof value === 'string' ? value.toWellFormed() : String(JSON.stringify(value));
}

function createForm(route, fileBytes, fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields ?? {})) form.append(name, convertToText(value));
  form.append(route.upload.field, new Blob([fileBytes]), 'upload');
  return form;
}

describe.each(ROUTES.map((route) => [route.method.toUpperCase(), route.path, route]))(
  '%s %s',
  (method, path, route) => {
    beforeAll(createFixtures);

    /** Sends a request in which every part that `input` omits is valid, and asserts that it causes no 5xx. */
    async function expectNoServerError(input) {
      const {
        pathId = route.upload ? evidenceId : team.otherTech.member.id,
        query = '',
        headers,
        body,
      } = input;
      const response = await fetch(`${server.url}${path.replace(/:\w+/g, () => pathId)}?${query}`, {
        method,
        headers: { Authorization: `Bearer ${team.manager.session.accessToken}`, ...headers },
        body: method === 'GET' ? undefined : body,
      });
      const text = await response.text();
      expect(response.status, JSON.stringify(input).slice(0, 500)).toBeLessThan(500);
      // A well-formed request can sign the member out or remove them.
      if (!route.authentication && /invalid_token|member_removed/.test(text))
        await createFixtures();
    }

    function encodeBody(value) {
      if (route.upload) return { body: createForm(route, SAMPLE_CSV, value) };
      return { headers: RAW_HEADERS[0], body: JSON.stringify(value) };
    }

    const listKnownValues = () => [
      team.manager.member.id,
      team.tech.member.email,
      team.vendor.id,
      'Vendor',
      evidenceId,
    ];
    const checkInputs = (arbitrary) =>
      fc.assert(fc.asyncProperty(arbitrary, expectNoServerError), PROPERTY_OPTIONS);

    it('survives arbitrary bytes and headers', () =>
      checkInputs(fc.record({ headers: fc.constantFrom(...RAW_HEADERS), body: fc.uint8Array() })));

    if (route.params || route.query) {
      it('survives an arbitrary path and query', () => {
        const encodedArbitrary = createValueArbitrary(listKnownValues())
          .map(convertToText)
          .map(encodeURIComponent);
        const textArbitrary = fc.oneof(
          { weight: 9, arbitrary: encodedArbitrary },
          fc.constant('%E0%A4%A'),
        );
        const nameArbitrary = fc.constantFrom('a[b]', ...Object.keys(route.query?.shape ?? {}));
        const pairArbitrary = fc.tuple(nameArbitrary, textArbitrary).map((pair) => pair.join('='));
        const query = fc.array(pairArbitrary, { maxLength: 2 }).map((pairs) => pairs.join('&'));
        const validBody = encodeBody(route.body && buildSample(route.body));
        return checkInputs(
          fc.record({ pathId: textArbitrary, query }).map((url) => ({ ...url, ...validBody })),
        );
      });
    }

    if (route.body) {
      it('survives a boundary value in any field of the body', async () => {
        for (const body of listBoundaryVariants(buildSample(route.body)))
          await expectNoServerError(encodeBody(body));
      });

      it('survives a randomly corrupted body', () =>
        checkInputs(corruptValue(buildSample(route.body), listKnownValues()).map(encodeBody)));
    }

    if (route.upload) {
      it('survives a corrupted file', () =>
        checkInputs(
          fc
            .tuple(fc.constantFrom(...FILE_PREFIXES), fc.uint8Array({ maxLength: 200 }))
            .map((parts) => ({ body: createForm(route, Buffer.concat(parts)) })),
        ));
    }
  },
);
