import { listTemplateItems } from '@keyturn/domain';
import { buildChecklistItem } from '@keyturn/domain/test/support/argumentBuilders';
import { screen } from '@testing-library/react-native';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  fillField,
  pressButton,
  pressControl,
  selectOption,
} from '../../../dev/testing/userActions';

const TEMPLATE_ITEMS = [
  { area: 'Kitchen', label: 'Oven' },
  { area: 'Kitchen', label: 'Sink' },
  { area: 'Bathroom', label: 'Tub' },
];

async function renderEditor({ subscriptionState = 'trial' } = {}) {
  const { server, property, serviceManager: member } = createTeam();
  const params = { propertyId: property.id, kind: 'punch' };
  TEMPLATE_ITEMS.forEach((item, order) =>
    server.applyMutation(
      member,
      'createTemplateItem',
      buildChecklistItem({ ...params, ...item, order }),
    ),
  );
  server.updateWorkspace({ subscriptionState });
  const { syncNow } = await renderApp({ server, member, route: ['TemplateEditor', params] });

  async function listSavedItems() {
    await syncNow();
    return listTemplateItems(server.workspace.getWorkspaceState(), property.id, 'punch').map(
      ({ area, label }) => `${area}/${label}`,
    );
  }

  return { listSavedItems };
}

describe('TemplateEditorScreen', () => {
  it('appends a new item in the area of the last one', async () => {
    const { listSavedItems } = await renderEditor();

    await pressButton('New item');
    await fillField('Item', 'Fan');
    await pressButton('Add item');

    expect(await listSavedItems()).toEqual([
      'Kitchen/Oven',
      'Kitchen/Sink',
      'Bathroom/Tub',
      'Bathroom/Fan',
    ]);
  });

  it('appends one item for each pasted line', async () => {
    const { listSavedItems } = await renderEditor();

    await pressButton('Paste a list');
    await fillField('Items, one per line', '1. Sweep\nEntry:\n2. Rekey');
    await pressButton('Add 2 items');

    expect((await listSavedItems()).slice(3)).toEqual(['General/Sweep', 'Entry/Rekey']);
  });

  it.each([
    ['a line is too long', `Sweep\n${'x'.repeat(201)}`, /^Shorten the line “x+…” to 200/],
    ['they exceed the item limit', 'Sweep\n'.repeat(498), 'A list can hold up to 500 items.'],
  ])('saves none of the pasted lines when %s', async (_title, lines, expectedMessage) => {
    const { listSavedItems } = await renderEditor();

    await pressButton('Paste a list');
    await fillField('Items, one per line', lines);
    await pressButton(/^Add \d+ items/);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await listSavedItems()).toHaveLength(3);
  });

  it('marks an item as photo required', async () => {
    await renderEditor();

    await pressButton('Sink');
    await pressControl('switch', 'Photo required');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Sink, Photo required' })).toBeOnTheScreen();
  });

  it('puts an item at the end of its new area', async () => {
    const { listSavedItems } = await renderEditor();

    await pressButton('Sink');
    await selectOption('Bathroom');
    await pressButton('Save');

    expect(await listSavedItems()).toEqual(['Kitchen/Oven', 'Bathroom/Tub', 'Bathroom/Sink']);
  });

  it('deletes an item after a confirmation', async () => {
    const { listSavedItems } = await renderEditor();

    await pressButton('Sink');
    await pressButton('Delete item');
    await pressButton('Delete');

    expect(await listSavedItems()).toEqual(['Kitchen/Oven', 'Bathroom/Tub']);
  });

  it('moves an item within its area', async () => {
    const { listSavedItems } = await renderEditor();

    await pressButton('Reorder');
    await pressButton('Move down: Oven');

    expect(await listSavedItems()).toEqual(['Kitchen/Sink', 'Kitchen/Oven', 'Bathroom/Tub']);
  });

  it('moves an area with all its items', async () => {
    const { listSavedItems } = await renderEditor();

    await pressButton('Reorder');
    await pressButton('Move up: Bathroom');

    expect(await listSavedItems()).toEqual(['Bathroom/Tub', 'Kitchen/Oven', 'Kitchen/Sink']);
  });

  it('lists the items without any editing control in a read-only workspace', async () => {
    await renderEditor({ subscriptionState: 'lapsed' });

    expect(screen.getByText('Sink')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Sink|New item|Paste|Reorder/ })).toBeNull();
  });
});
