import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/memoryServer/createMemoryServer';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderApp, waitForTransition } from '../../../dev/testing/renderApp';
import { pressButton, pressCheckbox, selectOption } from '../../../dev/testing/userActions';

function buildRow(overrides) {
  return {
    rowNumber: 2,
    property: null,
    unit: '101',
    moveOutDate: '2027-01-31',
    readyDate: null,
    moveInDate: null,
    ...overrides,
  };
}

function buildPreview(overrides) {
  return {
    sheetNames: [''],
    sheetName: '',
    columns: ['Unit', 'Move-out', 'Keys due'],
    mapping: {
      unit: 0,
      property: null,
      moveOutDate: 1,
      readyDate: null,
      moveInDate: null,
      noticeDate: null,
      building: null,
    },
    dateOrder: 'monthFirst',
    isDateOrderAssumed: false,
    rows: [buildRow()],
    skippedRows: [],
    ...overrides,
  };
}

async function renderImport(previewOverrides) {
  const { server, serviceManager } = createTeam();
  const handlePreview = jest.fn(() => buildPreview(previewOverrides));
  server.handleRoute('POST /imports/preview', handlePreview);
  const app = await renderApp({ server, member: serviceManager, route: ['Import'] });

  async function chooseFile(size = 100) {
    app.adapters.filePicker.pickFile.mockResolvedValue({
      name: 'move-outs.csv',
      size,
      uploadPart: 'contents',
    });
    await pressButton('Choose a file');
  }

  const getLastRequestField = (name) => handlePreview.mock.lastCall[0].body.get(name);
  return { ...app, server, handlePreview, chooseFile, getLastRequestField };
}

it('creates turns for the selected rows only', async () => {
  const { server, chooseFile, syncNow } = await renderImport({
    rows: [buildRow(), buildRow({ rowNumber: 3, unit: '102' })],
  });
  await chooseFile();

  await pressCheckbox(/^Unit 101, New/);
  await pressButton('Import 1 turn');
  await waitForTransition();
  await syncNow();

  expect(server.workspace.listTurnStates()).toMatchObject([
    { turn: { unit: '102', moveOutDate: '2027-01-31', readyDate: '2027-02-07' } },
  ]);
});

it('confirms a preview after the connection is lost', async () => {
  const { server, chooseFile, syncNow } = await renderImport();
  await chooseFile();
  server.setOnline(false);

  await pressButton('Import 1 turn');
  await waitForTransition();
  await syncNow();

  expect(screen.getByText('Offline – 1 change pending')).toBeOnTheScreen();
});

it('leaves a row without dates unselected', async () => {
  const { chooseFile } = await renderImport({ rows: [buildRow({ moveOutDate: null })] });

  await chooseFile();

  expect(await screen.findByRole('checkbox', { name: /^Unit 101, Skipped/ })).not.toBeChecked();
});

it('shows the value of an unreadable date', async () => {
  const { chooseFile } = await renderImport({
    skippedRows: [
      { rowNumber: 3, unit: '102', reason: 'invalidDate', field: 'moveOutDate', value: 'TBD' },
    ],
  });

  await chooseFile();

  expect(
    await screen.findByLabelText(/^Unit 102, Skipped, Row 3, Move-out “TBD” can't be read/),
  ).toBeOnTheScreen();
});

it('plans the rows of an unknown property name once the user matches it', async () => {
  const { chooseFile } = await renderImport({
    rows: [buildRow({ property: 'CC-01' })],
  });
  await chooseFile();

  await pressButton('Property, 1 name has no match');
  await selectOption('Cedar Court');

  expect(
    await screen.findByRole('checkbox', { name: /^Unit 101, New, Cedar Court/ }),
  ).toBeChecked();
});

it('asks for the property of unlabelled rows in a file that labels others', async () => {
  const { chooseFile } = await renderImport({
    rows: [buildRow({ property: 'Cedar Court' }), buildRow({ rowNumber: 4, unit: '7' })],
  });

  await chooseFile();

  expect(await screen.findByLabelText(/^Unit 7, Skipped.*Choose its property/)).toBeOnTheScreen();
});

it('reads the file again with a corrected mapping', async () => {
  const { chooseFile, getLastRequestField } = await renderImport();
  await chooseFile();

  await pressButton(/^Columns/);
  await pressButton('Move-out: Move-out');
  await selectOption('Keys due');
  await pressButton('Apply');

  expect(JSON.parse(getLastRequestField('mapping'))).toMatchObject({ unit: 0, moveOutDate: 2 });
});

it('reads the file again with the day first', async () => {
  const { chooseFile, getLastRequestField } = await renderImport({
    isDateOrderAssumed: true,
  });
  await chooseFile();

  await pressButton(/Assumed month first/);
  await selectOption(/^Day first/);

  expect(getLastRequestField('dateOrder')).toBe('dayFirst');
});

it('refuses a file over 10 MB without uploading it', async () => {
  const { chooseFile, handlePreview } = await renderImport();

  await chooseFile(11_000_000);

  expect(await screen.findByText(/^This file is over 10 MB/)).toBeOnTheScreen();
  expect(handlePreview).not.toHaveBeenCalled();
});

it('names the cause when the server rejects the file', async () => {
  const { chooseFile, handlePreview } = await renderImport();
  handlePreview.mockRejectedValue(
    createErrorResponse(422, 'import_unbalanced_quote', { rowNumber: 7 }),
  );

  await chooseFile();

  expect(await screen.findByText(/^Row 7 has a stray quotation mark/)).toBeOnTheScreen();
});

it('says that reading a file needs a connection', async () => {
  const { server, syncNow } = await renderImport();

  server.setOnline(false);
  await syncNow();

  expect(screen.getByText(/^Reading a file needs a connection/)).toBeOnTheScreen();
});

it('offers no file choice in a read-only workspace', async () => {
  const { server, syncNow } = await renderImport();

  server.updateWorkspace({ subscriptionState: 'lapsed' });
  await syncNow();

  expect(screen.queryByRole('button', { name: 'Choose a file' })).toBeNull();
});
