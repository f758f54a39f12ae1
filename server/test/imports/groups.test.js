import { describe, expect, it } from 'vitest';
import { previewLines } from './previewLines.js';

const HEADER = 'Unit,Move-out';
const PROPERTIES = [{ name: 'Cedar Court' }, { name: 'Maple Row' }];

async function listRowValues(field, lines) {
  const { rows } = await previewLines(lines, { properties: PROPERTIES });
  return rows.map((row) => row[field]);
}

describe('a property column', () => {
  it('carries a property down to the rest of its group', async () => {
    const { rows } = await previewLines([
      'Property,Unit',
      'Cedar Court,101',
      ',102',
      'Maple Row,',
      ',7',
    ]);

    expect(rows.map((row) => row.property)).toEqual(['Cedar Court', 'Cedar Court', 'Maple Row']);
  });

  it('carries a property past a repeated header', async () => {
    const lines = ['Property,Unit', 'Cedar Court,101', 'Property,Unit', ',102'];

    expect(await listRowValues('property', lines)).toEqual(['Cedar Court', 'Cedar Court']);
  });
});

describe('a section title', () => {
  it.each([
    ['Property: Oak Ridge', 'Oak Ridge'],
    ['MAPLE ROW (mr01)', 'Maple Row'],
    ['Notice Unrented', 'Cedar Court'],
    ['Building 2', 'Cedar Court'],
    ['Maple Row:', 'Maple Row'],
    ['Page 1 of 2', 'Cedar Court'],
    ['Ann Lee', null],
  ])('"%s" gives the next row the property %s', async (title, expectedProperty) => {
    const lines = [HEADER, 'Cedar Court', '101,1/31/27', title, '102,1/31/27'];

    expect(await listRowValues('property', lines)).toEqual(['Cedar Court', expectedProperty]);
  });

  it('may precede the header of its section', async () => {
    const lines = ['Cedar Court', HEADER, '101,1/31/27', 'Maple Row', HEADER, '7,1/31/27'];

    expect(await listRowValues('property', lines)).toEqual(['Cedar Court', 'Maple Row']);
  });
});

it.each([
  ['column', ['Bldg,Unit,Move-out', 'A,101,1/31/27', 'B,101,1/31/27']],
  ['section title', [HEADER, 'Building A', '101,1/31/27', 'Building B', '101,1/31/27']],
])('reads the building from a %s', async (_, lines) => {
  expect(await listRowValues('building', lines)).toEqual(['A', 'B']);
});

describe('a table with another header', () => {
  const lines = [HEADER, '101,1/31/27', 'Unit,Move-in', '205,2/15/27'];

  it('is reported and not read', async () => {
    expect(await previewLines(lines)).toMatchObject({
      rows: [{ unit: '101' }],
      skippedRows: [{ rowNumber: 3, reason: 'otherTable' }],
    });
  });

  it('ends where the first header repeats', async () => {
    expect(await listRowValues('unit', [...lines, HEADER, '7,1/31/27'])).toEqual(['101', '7']);
  });
});
