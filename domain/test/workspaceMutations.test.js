import { copyChecklistItems, listTemplateItems } from '../src/index.js';
import {
  buildChecklistItem,
  buildPropertyArgs,
  buildVendorArgs,
} from './support/argumentBuilders.js';
import { createTestWorkspace, EARLIER, LATER, NOW } from './support/createTestWorkspace.js';

let workspace;

beforeEach(() => {
  workspace = createTestWorkspace();
});

describe('properties', () => {
  const editProperty = (memberId, fields, occurredAt) =>
    workspace.applyMutation(
      memberId,
      'updateProperty',
      { propertyId: 'cedar', fields },
      occurredAt,
    );

  it('start with the default settings', () => {
    expect(workspace.getRow('properties', 'cedar')).toMatchObject({
      workspaceId: 'workspace',
      defaultTurnDays: 7,
      skipsStallForFutureBookings: false,
    });
  });

  it('cannot reuse an id', () => {
    expect(
      workspace.getRejectionCode('pm', 'createProperty', buildPropertyArgs({ id: 'cedar' })),
    ).toBe('duplicate_id');
  });

  it('keep the later edit of each field', () => {
    editProperty('pm', { name: 'Later' }, LATER);

    editProperty('sm', { name: 'Earlier', unitCount: 80 }, EARLIER);

    expect(workspace.getRow('properties', 'cedar')).toMatchObject({ name: 'Later', unitCount: 80 });
  });

  it("keep a member's second edit whatever its time", () => {
    editProperty('pm', { name: 'First' }, LATER);

    editProperty('pm', { name: 'Second' }, EARLIER);

    expect(workspace.getRow('properties', 'cedar').name).toBe('Second');
  });

  it('cannot be deleted with an active turn', () => {
    expect(workspace.getRejectionCode('pm', 'deleteProperty', { propertyId: 'cedar' })).toBe(
      'property_has_active_turns',
    );
  });

  it.each([
    ['updateProperty', { propertyId: 'cedar', fields: {} }],
    ['createTemplateItem', buildChecklistItem({ propertyId: 'cedar', kind: 'punch' })],
    ['restoreTurn', {}],
  ])('refuse %s once deleted', (type, args) => {
    workspace.applyMutation('pm', 'cancelTurn');
    workspace.applyMutation('pm', 'deleteProperty', { propertyId: 'cedar' });

    expect(workspace.getRejectionCode('pm', type, args)).toBe('property_deleted');
  });
});

describe('templates', () => {
  const buildItem = (fields) =>
    buildChecklistItem({ propertyId: 'cedar', kind: 'punch', ...fields });
  const addItem = (fields) =>
    workspace.applyMutation('sm', 'createTemplateItem', buildItem(fields));
  const listItems = () => listTemplateItems(workspace.workspaceState, 'cedar', 'punch');
  const listItemIds = () => listItems().map(({ id }) => id);

  beforeEach(() => {
    addItem({ id: 'second', label: 'Oven', order: 9, photoRequired: true });
    addItem({ id: 'first', label: 'Sink', order: 4 });
  });

  it('hold the items of one property and kind, in order', () => {
    addItem({ kind: 'inspection' });
    addItem({ propertyId: 'maple' });

    expect(listItemIds()).toEqual(['first', 'second']);
  });

  it('can be reordered', () => {
    workspace.applyMutation('sm', 'reorderTemplateItems', { itemIds: ['second', 'first'] });

    expect(listItemIds()).toEqual(['second', 'first']);
  });

  it('change no turn when an item is edited', () => {
    const changes = workspace.applyMutation('sm', 'updateTemplateItem', {
      itemId: 'first',
      fields: { label: 'Tap' },
    });

    expect(changes).toEqual({ templateItems: [expect.objectContaining({ label: 'Tap' })] });
  });

  it('keep an item deleted when a late edit arrives', () => {
    workspace.applyMutation('sm', 'deleteTemplateItem', { itemId: 'first' });

    workspace.applyMutation('pm', 'updateTemplateItem', {
      itemId: 'first',
      fields: { label: 'Tap' },
    });

    expect(listItemIds()).toEqual(['second']);
  });

  it('hold at most 500 items', () => {
    for (let itemCount = 2; itemCount < 500; itemCount += 1) addItem();

    expect(workspace.getRejectionCode('sm', 'createTemplateItem', buildItem())).toBe(
      'too_many_items',
    );
  });

  it('are copied with new ids and consecutive orders', () => {
    expect(copyChecklistItems(listItems(), () => 'newId')).toEqual([
      { id: 'newId', area: 'Kitchen', label: 'Sink', photoRequired: false, order: 0 },
      { id: 'newId', area: 'Kitchen', label: 'Oven', photoRequired: true, order: 1 },
    ]);
  });
});

describe('the vendor directory', () => {
  it('refuses an id that is in use', () => {
    expect(
      workspace.getRejectionCode('sm', 'createVendor', buildVendorArgs({ id: 'painter' })),
    ).toBe('duplicate_id');
  });

  it('edits only the given fields', () => {
    workspace.applyMutation('sm', 'updateVendor', {
      vendorId: 'painter',
      fields: { phone: '312 555 0142' },
    });

    expect(workspace.getRow('vendors', 'painter')).toMatchObject({
      name: 'Brightline Painting',
      phone: '312 555 0142',
    });
  });

  it('hides a deleted vendor and changes no assignment', () => {
    const changes = workspace.applyMutation('sm', 'deleteVendor', { vendorId: 'painter' });

    expect(changes).toEqual({ vendors: [expect.objectContaining({ deleted: true })] });
  });
});

describe('markNotificationsRead', () => {
  function markTechNotification(memberId, occurredAt) {
    const notificationIds = [workspace.workspaceState.notifications[0].id];
    workspace.applyMutation(memberId, 'markNotificationsRead', { notificationIds }, occurredAt);
    return workspace.workspaceState.notifications[0].readAt;
  }

  it('keeps the time of the first reading', () => {
    markTechNotification('tech', NOW);

    expect(markTechNotification('tech', LATER)).toBe(NOW);
  });

  it("ignores another member's notification", () => {
    expect(markTechNotification('pm', NOW)).toBeNull();
  });
});
