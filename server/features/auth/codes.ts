import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@rotaloom/core/contract/auth';
import { addMilliseconds, MINUTE_MS } from '@rotaloom/core/rules/time';
import type { Context, PublicContext } from '../../platform/actions/context';
import {
  assertWithinRateLimit,
  consumeRateLimit,
  recordRateLimitEvent,
} from '../../platform/actions/rateLimit';
import { runTransaction } from '../../platform/actions/transaction';
import { ApiError, InvalidInputError } from '../../platform/errors';
import { classifySmtpError } from '../../platform/mail/smtpFailure';
import { renderMail } from '../../platform/mail/template';
import { computeKeyedHash } from '../../platform/secrets';
import type { Services } from '../../platform/services';
import {
  getClientAddressLimit,
  getCodeRequestLimits,
  getFailedAttemptLimits,
} from './limits';

const CODE_LIFETIME_MINUTES = 10;
const VALID_CODE_COUNT = 3;

async function insertCode(
  { db, now, services }: Context,
  email: string,
): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  await db
    .insertInto('signInCodes')
    .values({
      emailHash: computeKeyedHash(services.settings, email),
      codeHash: computeKeyedHash(services.settings, `${email} ${code}`),
      expiresAt: addMilliseconds(now, CODE_LIFETIME_MINUTES * MINUTE_MS),
    })
    .execute();
  return code;
}

// The code bypasses the outbox, so it is never stored and never waits behind other mail.
// The message holds no link, because mail scanners open links.
async function mailCode(
  { mailer, logger }: Services,
  email: string,
  code: string,
): Promise<void> {
  const message = renderMail({
    recipient: email,
    subject: 'Your Rotaloom sign-in code',
    sections: [
      { text: 'Enter this code to sign in to Rotaloom:' },
      { text: code, emphasised: true },
      {
        text: `It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this message.`,
      },
    ],
  });
  try {
    await mailer.sendImmediately(message);
  } catch (error) {
    if (classifySmtpError(error) === 'invalidRecipient') {
      throw new InvalidInputError({
        email:
          'We could not send mail to this address. Check it and try again.',
      });
    }
    logger.warn(
      `Sign-in code was not sent: ${String(error).replaceAll(email, 'recipient')}`,
    );
    throw new ApiError(
      503,
      'mail_unavailable',
      'We could not send your code. Try again in a minute.',
    );
  }
}

/** Known and unknown addresses take the same path, so the response reveals nothing about them. */
export async function sendSignInCode(
  { services, clientAddress }: PublicContext,
  email: string,
): Promise<void> {
  const code = await runTransaction(services, async (context) => {
    const limits = [
      getClientAddressLimit(clientAddress),
      ...getCodeRequestLimits(email, clientAddress),
    ];
    for (const limit of limits) await consumeRateLimit(context, limit);
    return insertCode(context, email);
  });
  await mailCode(services, email, code);
}

async function markCodeUsed(
  { db, now, services }: Context,
  email: string,
  code: string,
): Promise<boolean> {
  const newestCodeIds = db
    .selectFrom('signInCodes')
    .select('id')
    .where('emailHash', '=', computeKeyedHash(services.settings, email))
    .orderBy('id', 'desc')
    .limit(VALID_CODE_COUNT);
  const { numUpdatedRows } = await db
    .updateTable('signInCodes')
    .set({ used: true })
    .where('id', 'in', newestCodeIds)
    .where(
      'codeHash',
      '=',
      computeKeyedHash(services.settings, `${email} ${code}`),
    )
    .where('used', '=', false)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function consumeSignInCode(
  { services, clientAddress }: PublicContext,
  email: string,
  code: string,
): Promise<void> {
  const isValid = await runTransaction(services, async (context) => {
    await consumeRateLimit(context, getClientAddressLimit(clientAddress));
    const limits = getFailedAttemptLimits(email, clientAddress);
    for (const limit of limits) await assertWithinRateLimit(context, limit);
    if (await markCodeUsed(context, email, code)) return true;
    for (const limit of limits) await recordRateLimitEvent(context, limit);
    return false;
  });
  // Thrown after the commit, so that the failed attempt stays counted.
  if (!isValid)
    throw new InvalidInputError(
      { code: 'Code not valid or expired' },
      'code_invalid',
    );
}
