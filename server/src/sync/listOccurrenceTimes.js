import { getOccurredAt } from '@keyturn/domain';

/**
 * Returns the `occurredAt` of each mutation of a batch. Mutations of the same millisecond are moved
 * back to one millisecond apart, so that a feed sorted by time lists them in the order of the batch.
 * @param {{createdAt: string}[]} mutations
 * @param {{sentAt: string, receivedAt: string}} request
 */
export function listOccurrenceTimes(mutations, { sentAt, receivedAt }) {
  const times = mutations.map(({ createdAt }) =>
    Date.parse(getOccurredAt({ createdAt, sentAt, receivedAt })),
  );
  const distinctTimes = [...times];
  for (let index = times.length - 2; index >= 0; index -= 1) {
    if (times[index] <= times[index + 1])
      distinctTimes[index] = Math.min(times[index], distinctTimes[index + 1] - 1);
  }
  return distinctTimes.map((time) => new Date(time).toISOString());
}
