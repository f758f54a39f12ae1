import { listUnitsWithActiveTurn, splitUnitLabels } from './unitLabels';

describe('splitUnitLabels', () => {
  it.each([
    ['splits on commas and semicolons', '101, 102;103', ['101', '102', '103']],
    ['splits pasted spreadsheet cells', '101\t102\r\n103\r\n', ['101', '102', '103']],
    ['keeps spaces and leading zeros inside a label', 'Bldg 3 04', ['Bldg 3 04']],
    ['removes a unit prefix', 'Unit 204, #205, unidad #206', ['204', '205', '206']],
    ['keeps a label that only starts with the letters of a prefix', 'Unity A', ['Unity A']],
    ['keeps the first of labels that differ in letter case', '12B, 12b', ['12B']],
    ['returns no label for separators alone', ' , \n', []],
  ])('%s', (_title, text, expectedUnits) => {
    expect(splitUnitLabels(text)).toEqual(expectedUnits);
  });
});

describe('listUnitsWithActiveTurn', () => {
  const activeTurnStates = [{ turn: { propertyId: 'cedar', unit: '12B' } }];

  it('ignores letter case', () => {
    expect(listUnitsWithActiveTurn(activeTurnStates, 'cedar', ['12a', '12b'])).toEqual(['12b']);
  });

  it('ignores the turns of other properties', () => {
    expect(listUnitsWithActiveTurn(activeTurnStates, 'maple', ['12B'])).toEqual([]);
  });
});
