import { screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Linking } from 'react-native';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderApp } from '../../../dev/testing/renderApp';
import { stubRouteError } from '../../../dev/testing/stubRoutes';
import { pressButton, selectOption } from '../../../dev/testing/userActions';

const PLATFORMS_ROUTE = 'GET /billing/platforms';
const PURCHASE_ROUTE = 'POST /billing/purchases';

let team, server;

async function renderSubscription(member = team.manager) {
  const { services, syncNow } = await renderApp({ server, member, route: ['Subscription'] });
  return { billing: services.billing, syncNow };
}

function acceptPurchases() {
  server.handleRoute(PURCHASE_ROUTE, () => {
    server.updateWorkspace({ subscriptionState: 'active' });
    return { subscriptionState: 'active' };
  });
}

beforeEach(() => {
  team = createTeam();
  ({ server } = team);
  server.handleRoute(PLATFORMS_ROUTE, () => ({ platforms: ['ios', 'android'] }));
  acceptPurchases();
});

describe('subscription state', () => {
  it.each([
    [12, '12 days left'],
    [1, '1 day left'],
    [0, 'Ends today'],
  ])('shows a trial that ends in %i days', async (dayCount, expectedTitle) => {
    server.updateWorkspace({
      trialEndsAt: dayjs().add(dayCount, 'day').endOf('day').toISOString(),
    });

    await renderSubscription();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it.each([
    ['tech', 'Ask Priya Shah, who manages the subscription.'],
    ['vendorMember', 'Ask the property manager about the subscription.'],
  ])('tells the %s whom to ask instead of offering a plan', async (memberKey, expectedText) => {
    server.updateWorkspace({ subscriptionState: 'lapsed' });

    await renderSubscription(team[memberKey]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText('Renew subscription')).toBeNull();
  });
});

describe('purchase', () => {
  it('buys the chosen plan and finishes its transaction', async () => {
    const { billing } = await renderSubscription();
    await selectOption('Yearly, $790.00 a year');

    await pressButton('Subscribe');

    await screen.findByText("You're all set");
    expect(billing.purchases).toEqual([
      {
        purchaseToken: expect.stringMatching(`^fake-yearly-.+@${team.manager.workspaceId}$`),
        isFinished: true,
      },
    ]);
  });

  it('stays on trial when the store refuses the payment', async () => {
    const { billing } = await renderSubscription();
    billing.setPurchaseOutcome('refused');

    await pressButton('Subscribe');

    await screen.findByText(/^The store didn't accept the payment/);
    expect(screen.getByText('Free trial')).toBeOnTheScreen();
  });

  it("shows no error when the user closes the store's sheet", async () => {
    const { billing } = await renderSubscription();
    billing.setPurchaseOutcome('cancelled');

    await pressButton('Subscribe');

    await screen.findByRole('button', { name: 'Subscribe', busy: false });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('charges nothing while the server is unreachable', async () => {
    const { billing } = await renderSubscription();
    server.setOnline(false);

    await pressButton('Subscribe');

    await screen.findByText("Can't reach server, try again");
    expect(billing.purchases).toEqual([]);
  });

  it('charges nothing when the server has no credentials for the store', async () => {
    server.handleRoute(PLATFORMS_ROUTE, () => ({ platforms: [] }));
    const { billing } = await renderSubscription();

    await pressButton('Subscribe');

    await screen.findByText(/You haven't been charged/);
    expect(billing.purchases).toEqual([]);
  });

  it('does not finish a transaction that the server rejects', async () => {
    stubRouteError(server, PURCHASE_ROUTE, { status: 409, code: 'purchase_in_use' });
    const { billing } = await renderSubscription();

    await pressButton('Subscribe');

    await screen.findByText('This purchase was made for another workspace.');
    expect(billing.purchases).toMatchObject([{ isFinished: false }]);
  });

  it('confirms an interrupted purchase after a reconnect', async () => {
    stubRouteError(server, PURCHASE_ROUTE, { status: 503, code: 'billing_unavailable' });
    const { billing, syncNow } = await renderSubscription();
    await pressButton('Subscribe');
    await screen.findByText(/^You've paid, but we couldn't confirm it yet/);
    server.setOnline(false);
    await syncNow();
    acceptPurchases();
    server.setOnline(true);

    await syncNow();

    await waitFor(() => expect(billing.purchases).toMatchObject([{ isFinished: true }]));
  });
});

describe('restore', () => {
  it('renews a lapsed workspace with an earlier purchase', async () => {
    server.updateWorkspace({ subscriptionState: 'lapsed' });
    const { billing } = await renderSubscription();
    billing.purchases.push({ purchaseToken: 'fake-earlier' });

    await pressButton('Restore a purchase');

    expect(await screen.findByText("You're all set")).toBeOnTheScreen();
  });

  it('says when the store account has no purchase', async () => {
    await renderSubscription();

    await pressButton('Restore a purchase');

    expect(
      await screen.findByText('This store account has no active Keyturn plan.'),
    ).toBeOnTheScreen();
  });
});

describe.each([
  ['Terms of use', 'EXPO_PUBLIC_TERMS_URL'],
  ['Privacy policy', 'EXPO_PUBLIC_PRIVACY_URL'],
])('link %s', (label, variableName) => {
  afterEach(() => {
    delete process.env[variableName];
  });

  it(`opens the address in ${variableName}`, async () => {
    process.env[variableName] = 'https://keyturn.example/legal';
    const openUrl = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValueOnce(true);
    await renderSubscription();

    await pressButton(label);

    expect(openUrl).toHaveBeenCalledWith('https://keyturn.example/legal');
  });

  it(`is absent without ${variableName}`, async () => {
    await renderSubscription();

    expect(screen.queryByText(label)).toBeNull();
  });
});
