import { describe, expect, it } from 'vitest';
import { previewLines } from './previewLines.js';

describe('header', () => {
  it('is found in row 15', async () => {
    const { rows } = await previewLines([
      ...Array(14).fill('Cedar Court, all units'),
      'Unit,Move-out',
      '101,1/31/27',
    ]);

    expect(rows).toMatchObject([{ rowNumber: 16, unit: '101' }]);
  });

  it('may be split over two rows', async () => {
    const preview = await previewLines([
      'Unit,Resident,Lease,Move,Move',
      ',Name,End,Out,In',
      '101,Ann Lee,3/31/27,1/31/27,2/14/27',
    ]);

    expect(preview).toMatchObject({
      columns: ['Unit', 'Resident Name', 'Lease End', 'Move Out', 'Move In'],
      rows: [{ unit: '101', moveOutDate: '2027-01-31', moveInDate: '2027-02-14' }],
    });
  });

  it('includes a second row that only completes the names', async () => {
    const preview = await previewLines(['Unit,Move-Out', 'Number,Date', '101,1/31/27']);

    expect(preview).toMatchObject({ rows: [{ unit: '101' }], skippedRows: [] });
  });

  it('is never joined with a data row that has no digits', async () => {
    const { columns } = await previewLines([
      'Unit,Name,Move-out',
      'A,Ann Lee,',
      'B,Bo Diaz,1/31/27',
    ]);

    expect(columns).toEqual(['Unit', 'Name', 'Move-out']);
  });

  it('is never a data row whose statuses resemble column names', async () => {
    const { columns } = await previewLines([
      'Unit,Name,Type,Status,State,Move-out',
      '101,Ann Lee,Apartment,Vacant,Ready,',
    ]);

    expect(columns).toEqual(['Unit', 'Name', 'Type', 'Status', 'State', 'Move-out']);
  });

  it('is returned for manual mapping when no name is known', async () => {
    const preview = await previewLines(['Door,Who,Leaving', '101,Ann Lee,1/31/27']);

    expect(preview).toMatchObject({
      columns: ['Door', 'Who', 'Leaving'],
      mapping: { unit: null },
      rows: [],
    });
  });

  it('is reported as missing in a file of data rows only', async () => {
    await expect(previewLines(['101,Ann Lee,', '102,Bo Diaz,1/31/27'])).rejects.toMatchObject({
      code: 'import_header_not_found',
    });
  });

  it.each([
    'UNIT #,MOVE_OUT_DATE',
    'UnitNumber,MoveOutDate',
    'Unit,Move-out,0-30',
    'Bldg/Unit,Move Out (MM/DD/YY)',
    'Unidad,Fecha de salida',
  ])('is mapped when written as %s', async (header) => {
    const { mapping } = await previewLines([header, '101,1/31/27']);

    expect(mapping).toMatchObject({ unit: 0, moveOutDate: 1 });
  });
});

describe('columns', () => {
  it('does not take the lease end for the move-out', async () => {
    const { rows } = await previewLines(['Unit,Lease End', '101,1/31/27']);

    expect(rows).toMatchObject([{ moveOutDate: null }]);
  });

  it('does not map a task status named Notice to Vacate', async () => {
    const { mapping } = await previewLines(['Unit,Notice to Vacate', '101,Completed']);

    expect(mapping.moveOutDate).toBeNull();
  });

  it('takes the notice date only where the move-out is empty', async () => {
    const { rows } = await previewLines([
      'Unit,Notice For Date,Move-Out',
      '101,1/31/27,1/15/27',
      '102,2/28/27,',
    ]);

    expect(rows.map((row) => row.moveOutDate)).toEqual(['2027-01-15', '2027-02-28']);
  });

  it('drops a move-in that precedes the move-out', async () => {
    const { rows } = await previewLines(['Unit,Move In,Move Out', '101,5/15/24,1/31/27']);

    expect(rows).toMatchObject([{ moveOutDate: '2027-01-31', moveInDate: null }]);
  });
});

describe('rows', () => {
  it.each([
    '',
    ',,',
    'Building 2,,',
    'Unit,Name,Move-out',
    'Subtotal,2,',
    '2 Units,,',
    '-----,-----,-----',
    'Printed 01/12/2027',
    '01/12/2027 10:15 AM,,Page 1 of 2',
  ])('leaves out the line "%s"', async (line) => {
    const preview = await previewLines(['Unit,Name,Move-out', '101,Ann,1/31/27', line, '102,,']);

    expect(preview).toMatchObject({
      rows: [{ unit: '101' }, { unit: '102', rowNumber: 4 }],
      skippedRows: [],
    });
  });

  it.each([' 04 ', 'UNIT 04', 'Apt. #04', '"=""04"""', '\u00a004\u200b'])(
    'reads the unit %j as 04',
    async (cell) => {
      const { rows } = await previewLines(['Unit,Move-out', `${cell},1/31/27`]);

      expect(rows[0].unit).toBe('04');
    },
  );

  it('reads a quoted cell that is padded', async () => {
    const { rows } = await previewLines(['Unit, Name, Move-out', '101, "Lee, Ann", 1/31/27']);

    expect(rows).toMatchObject([{ unit: '101', moveOutDate: '2027-01-31' }]);
  });

  it('reads quoted cells at the end of a line and of the file', async () => {
    const { rows } = await previewLines([
      '"Move-out","Unit"',
      '"1/31/27","101"',
      '"1/31/27","102" ',
    ]);

    expect(rows.map((row) => row.unit)).toEqual(['101', '102']);
  });

  it('reports a row that has a date but no unit', async () => {
    const { skippedRows } = await previewLines(['Unit,Move-out', ',1/31/27']);

    expect(skippedRows).toEqual([{ rowNumber: 2, reason: 'missingUnit' }]);
  });

  it('reports a shifted row whose dates would land in the wrong columns', async () => {
    const { skippedRows } = await previewLines([
      'Unit,Name,Notice given,Move-out',
      '101,Lee, Ann,12/15/26,1/31/27',
      '102,Bo Diaz,12/15/26,1/31/27',
    ]);

    expect(skippedRows).toEqual([{ rowNumber: 2, reason: 'misalignedCells' }]);
  });

  it('reads a row with a remark after its last column', async () => {
    const { rows } = await previewLines(['Unit,Move-out', '101,1/31/27,has a dog', '102,1/31/27']);

    expect(rows.map((row) => row.unit)).toEqual(['101', '102']);
  });

  it('reports a shifted row without quoting its cells', async () => {
    const { skippedRows } = await previewLines(['Name,Unit,Move-out', 'Lee, Ann,101,1/31/27']);

    expect(skippedRows).toEqual([{ rowNumber: 2, reason: 'misalignedCells' }]);
  });
});

describe('dates', () => {
  it.each([
    '1/31/27',
    '01/31/2027',
    '31.01.2027',
    '31-Jan-2027',
    'JAN 31, 2027',
    'Sunday, January 31st, 2027',
    '31 de enero de 2027',
    '2027-01-31',
    '2027-01-31T23:30:00-08:00',
    '1/31/2027 12:00:00 AM',
    '2027-01-31 00:00:00.0000',
    '46418',
  ])('reads %s', async (text) => {
    const { rows } = await previewLines(['Unit,Move-out', `101,"${text}"`]);

    expect(rows[0].moveOutDate).toBe('2027-01-31');
  });

  it.each(['TBD', '2/30/27', 'Jan 31', 'Jan 2027', '13/13/2027', '1437'])(
    'reports %s with its row',
    async (value) => {
      const { skippedRows } = await previewLines(['Unit,Move-out', '101,1/31/27', `102,${value}`]);

      expect(skippedRows).toEqual([
        { rowNumber: 3, reason: 'invalidDate', unit: '102', field: 'moveOutDate', value },
      ]);
    },
  );

  it.each(['1/1/1900', '12/31/9999', '0000-00-00', '1899-12-30 00:00:00'])(
    'reads the placeholder %s as no date',
    async (text) => {
      const { rows } = await previewLines(['Unit,Move-out', `101,${text}`]);

      expect(rows).toMatchObject([{ moveOutDate: null }]);
    },
  );

  it('reads the year 98 as 1998', async () => {
    const { rows } = await previewLines(['Unit,Move-in', '101,5/15/98']);

    expect(rows[0].moveInDate).toBe('1998-05-15');
  });

  it('applies the order that one value proves to the whole file', async () => {
    const preview = await previewLines([
      'Unit,Move-out,Move-in',
      '101,02/03/2027,',
      '102,,25/03/2027',
    ]);

    expect(preview).toMatchObject({
      dateOrder: 'dayFirst',
      isDateOrderAssumed: false,
      rows: [{ moveOutDate: '2027-03-02' }, {}],
    });
  });

  it('says that it assumed month first when no value proves an order', async () => {
    const preview = await previewLines(['Unit,Move-out', '101,02/03/2027']);

    expect(preview).toMatchObject({
      dateOrder: 'monthFirst',
      isDateOrderAssumed: true,
      rows: [{ moveOutDate: '2027-02-03' }],
    });
  });

  it('switches an assumed order on request', async () => {
    const { rows } = await previewLines(['Unit,Move-out', '101,02/03/2027'], {
      dateOrder: 'dayFirst',
    });

    expect(rows[0].moveOutDate).toBe('2027-03-02');
  });

  it('reports the values of the other order in a file that mixes both', async () => {
    const preview = await previewLines(['Unit,Move-out', '101,01/31/2027', '102,31/01/2027']);

    expect(preview).toMatchObject({
      isDateOrderAssumed: true,
      skippedRows: [{ unit: '102', value: '31/01/2027' }],
    });
  });
});
