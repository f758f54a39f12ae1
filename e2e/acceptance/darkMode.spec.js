import { readdirSync, readFileSync } from 'node:fs';
import { buildFinishedTurnMutations } from '@keyturn/domain/test/support/buildFinishedTurnMutations.js';
import { createEmail } from '../../server/test/support/workspaces.js';
import { launchWithInvite, openSettings, sendInvite } from '../support/accounts.js';
import { recordInspection } from '../support/inspections.js';
import { assignVendor } from '../support/scheduleSteps.js';
import { expect, test } from '../support/test.js';
import { pressButton, selectOption, selectTab } from '../support/userActions.js';

const SCREENS_DIRECTORY = new URL('../../src/screens/', import.meta.url);
/** The dark theme's background and card colours, and the photo viewer's black. */
const DARK_SURFACE_PATTERN = /^rgb\((17, 17, 19|29, 29, 32|0, 0, 0)\)$/;

/** For each route of a PM: the tab to select, then the buttons to press. */
const MANAGER_PATHS_BY_ROUTE = {
  Board: ['Board'],
  MyTasks: ['My Tasks'],
  Inspections: ['Inspections'],
  Settings: ['Settings'],
  Inbox: ['Board', /^Inbox/],
  TurnForm: ['Board', 'New turn'],
  TurnDetail: ['Board', /^Unit 204/],
  Schedule: ['Board', 'More options', 'Schedule'],
  Import: ['Board', 'More options', 'Import'],
  Insights: ['Board', 'More options', 'Insights'],
  InsightTurns: ['Board', 'More options', 'Insights', /^Ready on time/],
  TurnInspections: ['Inspections', /^Inspections of Unit 204/],
  Inspection: ['Inspections', 'Continue inspection'],
  Report: ['Inspections', /^Move-out inspection/],
  PhotoViewer: ['Inspections', /^Move-out inspection/, 'Open photo'],
  Account: ['Settings', /^Account/],
  Properties: ['Settings', /^Properties/],
  Property: ['Settings', /^Properties/, /^Cedar Court/],
  PropertyForm: ['Settings', /^Properties/, 'Add a property'],
  TemplateEditor: ['Settings', /^Properties/, /^Cedar Court/, /^Punch list/],
  Vendors: ['Settings', /^Vendors/],
  Team: ['Settings', /^Team/],
  InviteMember: ['Settings', /^Team/, 'Invite a teammate'],
  MemberAccess: ['Settings', /^Team/, /^Luis Ortega/, 'Change role or access'],
  History: ['Settings', /^History/],
  Subscription: ['Settings', /^Subscription/],
  PendingChanges: ['Settings', /^Pending changes/],
};
const VENDOR_PATHS_BY_ROUTE = {
  Board: ['Board'],
  MyTasks: ['My Tasks'],
  VendorJob: ['Board', /^Unit 204/],
};
const TAB_ROUTES = ['Board', 'MyTasks', 'Inspections', 'Settings'];
const SIGNED_OUT_ROUTES = ['SignIn', 'SignUp', 'RequestCode', 'VerifyCode', 'AcceptInvite'];

/** Reads the names from the source text, since the route modules load only in React Native. */
function listStackRoutes() {
  return readdirSync(SCREENS_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('routes.js'))
    .map((fileName) => readFileSync(new URL(fileName, SCREENS_DIRECTORY), 'utf8'))
    .flatMap((source) => source.match(/(?<=name: ')\w+/g));
}

/** Runs in the page. Returns the opaque background colour at the middle of the left edge. */
function getSurfaceColor() {
  return document
    .elementsFromPoint(2, window.innerHeight / 2)
    .map((element) => getComputedStyle(element).backgroundColor)
    .find((color) => color.startsWith('rgb('));
}

/** React Navigation sets the document's title to the name of the current route. */
async function expectDarkRoute(page, routeName) {
  await expect(page).toHaveTitle(routeName);
  await expect
    .poll(() => page.evaluate(getSurfaceColor), `Surface colour of route ${routeName}`)
    .toMatch(DARK_SURFACE_PATTERN);
}

async function returnToTabs(page) {
  let routeName = await page.title();
  while (!TAB_ROUTES.includes(routeName)) {
    await pressButton(page, routeName === 'PhotoViewer' ? 'Close' : 'Back');
    await expect(page).not.toHaveTitle(routeName);
    routeName = await page.title();
  }
}

async function expectDarkRoutes(page, pathsByRoute) {
  for (const [routeName, [tabName, ...buttonNames]] of Object.entries(pathsByRoute)) {
    await test.step(routeName, async () => {
      await selectTab(page, tabName);
      for (const buttonName of buttonNames) await pressButton(page, buttonName);
      await expectDarkRoute(page, routeName);
      await returnToTabs(page);
    });
  }
}

/** Opens a device whose system theme is light, and selects Dark in Settings. */
async function openDarkDevice(openDevice, client) {
  const page = await openDevice(client, { colorScheme: 'light' });
  await openSettings(page, /^Theme/);
  await selectOption(page, 'Dark');
  return page;
}

test.describe('dark mode set in Settings', () => {
  test('applies to every route of a PM', async ({ team, openDevice }) => {
    test.slow();
    const { id: turnId } = await team.createTurn();
    await team.manager.pushMutations(
      buildFinishedTurnMutations({ propertyId: team.property.id, unit: '101' }),
    );
    const page = await openDarkDevice(openDevice, team.manager);
    const items = [{ result: 'pass', photoCount: 1 }];
    await recordInspection({ client: team.tech, page, turnId, items, kind: 'moveOut' });
    await recordInspection({ client: team.tech, page, turnId, items, isDraft: true });

    await expectDarkRoutes(page, MANAGER_PATHS_BY_ROUTE);
  });

  test('applies to every tab of a turn', async ({ team, openDevice }) => {
    await team.createTurn();
    const page = await openDarkDevice(openDevice, team.tech);
    await selectTab(page, 'Board');
    await pressButton(page, /^Unit 204/);

    for (const tabName of ['Punch', 'Vendors', 'Activity', 'Extension']) {
      await selectTab(page, tabName);
      await expectDarkRoute(page, 'TurnDetail');
    }
  });

  test("applies to a Vendor's own screens", async ({ team, openDevice }) => {
    await assignVendor(team, await team.createTurn());
    const page = await openDarkDevice(openDevice, team.vendorMember);

    await expectDarkRoutes(page, VENDOR_PATHS_BY_ROUTE);
  });

  test('applies to every signed-out route', async ({ server, team, openDevice }) => {
    const invite = await sendInvite(server, team.manager, { email: createEmail(), role: 'SM' });
    const page = await openDarkDevice(openDevice, team.tech);

    await pressButton(page, 'Sign out');
    await pressButton(page.getByRole('dialog'), 'Sign out');
    await expectDarkRoute(page, 'SignIn');
    await pressButton(page, 'Create a workspace');
    await expectDarkRoute(page, 'SignUp');
    await pressButton(page, 'Back');
    await pressButton(page, 'E-mail me a code');
    await expectDarkRoute(page, 'RequestCode');
    await pressButton(page, 'Send code');
    await expectDarkRoute(page, 'VerifyCode');
    await launchWithInvite(page, invite.url);
    await expectDarkRoute(page, 'AcceptInvite');
  });

  test('is checked for every route that the app declares', () => {
    const signedInRoutes = Object.keys({ ...MANAGER_PATHS_BY_ROUTE, ...VENDOR_PATHS_BY_ROUTE });

    expect(new Set([...signedInRoutes, ...SIGNED_OUT_ROUTES])).toEqual(
      new Set([...TAB_ROUTES, ...listStackRoutes()]),
    );
  });
});
