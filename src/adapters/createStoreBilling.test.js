import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { storefront } from './createStoreBilling';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  finishTransaction: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));

const WORKSPACE_ID = '6f1c2a7e-3b4d-4e5f-8a9b-0c1d2e3f4a5b';

const PURCHASE = {
  productId: 'keyturn_monthly',
  purchaseToken: 'token-1',
  purchaseState: 'purchased',
  transactionDate: 1,
};

const PLAY_PRODUCT = {
  id: 'keyturn_monthly',
  displayPrice: 'Free',
  subscriptionOffers: [
    {
      displayPrice: 'Free',
      offerTokenAndroid: 'introductory',
      pricingPhasesAndroid: { pricingPhaseList: [{}, {}] },
    },
    {
      displayPrice: '$79.00',
      offerTokenAndroid: 'base',
      pricingPhasesAndroid: { pricingPhaseList: [{}] },
    },
  ],
};

const removeListener = jest.fn();

/** Makes the store respond to a purchase request with an event for the listener of `addListener`. */
function respondWithEvent(addListener, event) {
  Iap.requestPurchase.mockImplementation(async () => {
    const [listener] = addListener.mock.lastCall;
    listener(event);
    return [];
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  Iap.fetchProducts.mockResolvedValue([PLAY_PRODUCT]);
  Iap.purchaseUpdatedListener.mockReturnValue({ remove: removeListener });
  Iap.purchaseErrorListener.mockReturnValue({ remove: removeListener });
});

describe('listPlans', () => {
  it("returns the App Store's prices in plan order", async () => {
    Iap.fetchProducts.mockResolvedValue([
      { id: 'keyturn_yearly', displayPrice: '790,00 €' },
      { id: 'keyturn_monthly', displayPrice: '79,00 €' },
    ]);

    expect(await storefront.listPlans()).toEqual([
      { plan: 'monthly', displayPrice: '79,00 €' },
      { plan: 'yearly', displayPrice: '790,00 €' },
    ]);
  });

  it("returns the price of Google Play's base plan", async () => {
    expect(await storefront.listPlans()).toEqual([{ plan: 'monthly', displayPrice: '$79.00' }]);
  });

  it('rejects when the store lists no plan', async () => {
    Iap.fetchProducts.mockResolvedValue([]);

    await expect(storefront.listPlans()).rejects.toMatchObject({ code: 'store_unavailable' });
  });
});

describe('requestPurchase', () => {
  it('requests the offer whose price was listed, for the workspace', async () => {
    respondWithEvent(Iap.purchaseUpdatedListener, PURCHASE);

    await storefront.requestPurchase('monthly', WORKSPACE_ID);

    expect(Iap.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: {
        apple: { sku: 'keyturn_monthly', appAccountToken: WORKSPACE_ID },
        google: {
          skus: ['keyturn_monthly'],
          subscriptionOffers: [{ sku: 'keyturn_monthly', offerToken: 'base' }],
          obfuscatedAccountId: WORKSPACE_ID,
        },
      },
    });
  });

  it('resolves to a purchase that is returned without an event', async () => {
    Iap.requestPurchase.mockResolvedValue(PURCHASE);

    expect(await storefront.requestPurchase('monthly', WORKSPACE_ID)).toMatchObject({
      purchaseToken: 'token-1',
    });
  });

  it('removes both listeners afterwards', async () => {
    respondWithEvent(Iap.purchaseUpdatedListener, PURCHASE);

    await storefront.requestPurchase('monthly', WORKSPACE_ID);

    expect(removeListener).toHaveBeenCalledTimes(2);
  });

  it('rejects a purchase whose payment is pending', async () => {
    respondWithEvent(Iap.purchaseUpdatedListener, { ...PURCHASE, purchaseState: 'pending' });

    await expect(storefront.requestPurchase('monthly', WORKSPACE_ID)).rejects.toMatchObject({
      code: 'purchase_pending',
    });
  });

  it.each([
    ['user-cancelled', 'purchase_cancelled'],
    ['deferred-payment', 'purchase_pending'],
    ['already-owned', 'purchase_owned'],
    ['network-error', 'store_unavailable'],
    ['purchase-error', 'purchase_refused'],
  ])('converts store error %s to %s', async (storeCode, code) => {
    respondWithEvent(Iap.purchaseErrorListener, { code: storeCode });

    await expect(storefront.requestPurchase('monthly', WORKSPACE_ID)).rejects.toMatchObject({
      code,
    });
  });
});

describe('listPurchases', () => {
  it('omits pending payments and other products', async () => {
    Iap.getAvailablePurchases.mockResolvedValue([
      { ...PURCHASE, purchaseToken: 'token-2', purchaseState: 'pending' },
      { ...PURCHASE, purchaseToken: 'token-3', productId: 'other' },
      PURCHASE,
    ]);

    expect(await storefront.listPurchases()).toMatchObject([{ purchaseToken: 'token-1' }]);
  });
});

describe('finishRenewals', () => {
  it('finishes only automatic renewals, and only on iOS', async () => {
    Iap.getPendingTransactionsIOS.mockResolvedValue([
      { ...PURCHASE, id: 'first', transactionReasonIOS: 'PURCHASE' },
      { ...PURCHASE, id: 'renewal', transactionReasonIOS: 'RENEWAL' },
    ]);

    await storefront.finishRenewals();

    const finishedIds = Iap.finishTransaction.mock.calls.map(([{ purchase }]) => purchase.id);
    expect(finishedIds).toEqual({ ios: ['renewal'], android: [] }[Platform.OS]);
  });
});
