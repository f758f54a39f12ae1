import { parseChecklistLines } from './parseChecklistLines';

describe('parseChecklistLines', () => {
  it('returns an item in the default area for each line that is not blank', () => {
    expect(parseChecklistLines('Rekey\r\n  \r\nSweep\n', 'Entry')).toEqual([
      { area: 'Entry', label: 'Rekey', photoRequired: false },
      { area: 'Entry', label: 'Sweep', photoRequired: false },
    ]);
  });

  it.each(['- Rekey', '•\tRekey', '12. Rekey', '3)\tRekey', '- [ ] Rekey'])(
    'removes the list marker of %j',
    (line) => {
      expect(parseChecklistLines(line, 'Entry')).toMatchObject([{ area: 'Entry', label: 'Rekey' }]);
    },
  );

  it('keeps a number that is part of the label', () => {
    expect(parseChecklistLines('1.5 V batteries', 'Entry')[0].label).toBe('1.5 V batteries');
  });

  it('starts an area at a line that ends in a colon', () => {
    expect(parseChecklistLines('Rekey\nKitchen:\nClean oven', 'Entry')).toMatchObject([
      { area: 'Entry', label: 'Rekey' },
      { area: 'Kitchen', label: 'Clean oven' },
    ]);
  });

  it('takes the area from the first spreadsheet column, or from the row above', () => {
    expect(parseChecklistLines('Kitchen\tClean oven\n\tRun disposal', 'Entry')).toMatchObject([
      { area: 'Kitchen', label: 'Clean oven' },
      { area: 'Kitchen', label: 'Run disposal' },
    ]);
  });
});
