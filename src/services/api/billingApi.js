/** Resolves to the platforms whose purchases the server can verify. */
export async function listBillingPlatforms(sendRequest) {
  const { platforms } = await sendRequest({ method: 'get', url: '/billing/platforms' });
  return platforms;
}

/** @param {Function} sendRequest @param {import('./authApi').BodyOf<'submitPurchase'>} body */
export function submitPurchase(sendRequest, body) {
  return sendRequest({ method: 'post', url: '/billing/purchases', data: body });
}
