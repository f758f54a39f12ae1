import { randomInt } from 'node:crypto';
import { addMilliseconds } from '../clock.js';
import { ApiError } from '../http/ApiError.js';
import { getTranslator } from '../i18n/index.js';
import { MAIL_RETRY_OPTIONS } from '../mail/createMailer.js';
import { hashSecret } from './tokens.js';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILURE_COUNT = 5;

function hashCode({ email, code }, config) {
  return hashSecret(`${email}:${code}`, config);
}

function createInvalidCodeError() {
  return new ApiError('invalid_code', 'The code is wrong, expired or used', { field: 'code' });
}

/** The code is generated here, so that no job payload holds it. It replaces any earlier code. */
async function sendCode({ config, database, clock, mailer }, { email, locale: requestLocale }) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await database('oneTimeCodes')
    .insert({
      email,
      codeHash: hashCode({ email, code }, config),
      failureCount: 0,
      expiresAt: addMilliseconds(clock.getNow(), CODE_LIFETIME_MINUTES * 60_000),
    })
    .onConflict('email')
    .merge();

  const user = await database('users').where({ email }).first('locale');
  const locale = requestLocale ?? user?.locale ?? 'en';
  const t = getTranslator(locale);
  await mailer.sendMail(email, {
    locale,
    title: t('code.subject'),
    paragraphs: [t('code.body', { minuteCount: CODE_LIFETIME_MINUTES })],
    code,
    footer: t('code.footer'),
  });
}

export const sendCodeJob = {
  name: 'send-code',
  // Eight retries span 9 to 17 minutes. Nobody waits longer for a code.
  retryOptions: { ...MAIL_RETRY_OPTIONS, retryLimit: 8 },
  run: sendCode,
};

/** Does the same work for every address, so the response does not reveal whether an account exists. */
export async function requestCode({ rateLimiter, jobQueue }, { email, locale }) {
  await rateLimiter.countAttempt('hourlyCodesByEmail', email);
  await rateLimiter.countAttempt('dailyCodesByEmail', email);
  await jobQueue.enqueueJob(sendCodeJob.name, { email, locale });
}

/**
 * Checks a code, then runs `operation` in a transaction that deletes it. When `operation` throws,
 * the code stays usable.
 * @template T
 * @param {object} services
 * @param {{email: string, code: string}} credentials
 * @param {(transaction: import('knex').Knex.Transaction) => Promise<T>} operation
 * @returns {Promise<T>}
 */
export async function redeemCode({ config, database, clock }, { email, code }, operation) {
  const codeHash = hashCode({ email, code }, config);
  // One statement compares and counts, so concurrent attempts cannot exceed the limit.
  const [storedCode] = await database('oneTimeCodes')
    .where({ email })
    .where('failureCount', '<', MAX_FAILURE_COUNT)
    .where('expiresAt', '>', clock.getNow())
    .update({ failureCount: database.raw('failure_count + (code_hash <> ?)::int', [codeHash]) })
    .returning('codeHash');
  if (storedCode?.codeHash !== codeHash) throw createInvalidCodeError();

  return database.transaction(async (transaction) => {
    const deletedCount = await transaction('oneTimeCodes').where({ email, codeHash }).delete();
    if (deletedCount === 0) throw createInvalidCodeError();
    return operation(transaction);
  });
}
