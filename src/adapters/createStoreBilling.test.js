import * as Iap from 'expo-iap';
import { storefront } from './createStoreBilling';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  getAvailablePurchases: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));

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
  it('requests the offer whose price was listed', async () => {
    respondWithEvent(Iap.purchaseUpdatedListener, PURCHASE);

    await storefront.requestPurchase('monthly');

    expect(Iap.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: {
        apple: { sku: 'keyturn_monthly' },
        google: {
          skus: ['keyturn_monthly'],
          subscriptionOffers: [{ sku: 'keyturn_monthly', offerToken: 'base' }],
        },
      },
    });
  });

  it('resolves to a purchase that is returned without an event', async () => {
    Iap.requestPurchase.mockResolvedValue(PURCHASE);

    expect(await storefront.requestPurchase('monthly')).toMatchObject({ purchaseToken: 'token-1' });
  });

  it('removes both listeners afterwards', async () => {
    respondWithEvent(Iap.purchaseUpdatedListener, PURCHASE);

    await storefront.requestPurchase('monthly');

    expect(removeListener).toHaveBeenCalledTimes(2);
  });

  it('rejects a purchase whose payment is pending', async () => {
    respondWithEvent(Iap.purchaseUpdatedListener, { ...PURCHASE, purchaseState: 'pending' });

    await expect(storefront.requestPurchase('monthly')).rejects.toMatchObject({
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

    await expect(storefront.requestPurchase('monthly')).rejects.toMatchObject({ code });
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
