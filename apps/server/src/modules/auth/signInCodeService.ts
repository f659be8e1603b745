import { randomInt, randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MS } from '@nearhand/core';

import { getTimestamp } from '../../clock';
import { runInTransaction, type AppContext, type TransactionContext } from '../../context';
import { hashText } from '../../hashText';
import { createRateLimitError, HttpError } from '../../http/httpError';
import { getRetryDelayMs } from '../../http/slidingWindow';
import { getErrorCode } from '../../logger';
import * as codeRepository from './signInCodeRepository';
import { buildSignInEmail } from './signInEmail';

const MAX_ATTEMPTS = 5;
// A phone can change networks after its request. A stranger still cannot use up every attempt.
const MAX_ATTEMPTS_FROM_OTHER_IP = 2;

function createExpiredCodeError(): HttpError {
  return new HttpError(401, 'code_expired', 'That code has expired. Ask for a new one.');
}

function hashRequester(email: string, ipAddress: string): string {
  return hashText(`${email} ${ipAddress}`);
}

function hashCode(codeId: string, code: string): string {
  return hashText(`${codeId} ${code}`);
}

async function insertCodeWithinLimits(
  { db, clock, config }: TransactionContext,
  newCode: codeRepository.NewSignInCode,
): Promise<void> {
  await codeRepository.lockEmail(db, newCode.email);
  const codes = await codeRepository.listCodes(db, newCode.email, getTimestamp(clock, -DAY_MS));
  const allTimes = codes.map((code) => code.createdAt);
  const ipTimes = codes
    .filter((code) => code.requesterHash === newCode.requesterHash)
    .map((code) => code.createdAt);

  const { codesPerIpPerQuarterHour, codesPerIpPerDay, codesPerDay } = config.rateLimits;
  const nowMs = clock.getNowMs();
  const retryDelayMs = Math.max(
    getRetryDelayMs(
      ipTimes,
      { maxCount: codesPerIpPerQuarterHour, windowMs: 15 * MINUTE_MS },
      nowMs,
    ),
    getRetryDelayMs(ipTimes, { maxCount: codesPerIpPerDay, windowMs: DAY_MS }, nowMs),
    getRetryDelayMs(allTimes, { maxCount: codesPerDay, windowMs: DAY_MS }, nowMs),
  );
  if (retryDelayMs > 0) {
    throw createRateLimitError("You've asked for too many codes.", retryDelayMs);
  }

  await codeRepository.insertCode(db, newCode);
}

export async function sendSignInCode(
  context: AppContext,
  email: string,
  ipAddress: string,
): Promise<void> {
  const id = randomUUID();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await runInTransaction(context, (transactionContext) =>
    insertCodeWithinLimits(transactionContext, {
      id,
      email,
      requesterHash: hashRequester(email, ipAddress),
      codeHash: hashCode(id, code),
      createdAt: getTimestamp(context.clock),
    }),
  );

  const message = buildSignInEmail(email, code, context.config.publicUrl);
  try {
    await context.mailer.send(message);
  } catch (error) {
    // Only the error code is logged, because an SMTP error message can quote the recipient.
    context.logger.error({ code: getErrorCode(error) }, 'The mail server did not accept a message');
    await codeRepository.deleteCode(context.db, id);
    const reason = "We couldn't send the e-mail. Check the address, or try again in a moment.";
    throw new HttpError(503, 'mail_unavailable', reason);
  }

  // An unsent code counts toward no limit, so it must not be open to guesses either.
  await codeRepository.enableCode(context.db, id);
}

/** Counts one attempt, and returns the id of the matching code. */
export async function checkSignInCode(
  { db, clock }: AppContext,
  { email, code }: { email: string; code: string },
  ipAddress: string,
): Promise<string> {
  const codes = await codeRepository.listCodes(
    db,
    email,
    getTimestamp(clock, -SIGN_IN_CODE_TTL_MS),
  );
  const usableCodes = codes.filter((candidate) => candidate.isUsable);
  const requesterHash = hashRequester(email, ipAddress);
  // A code that a stranger requests does not replace the one that the caller requested.
  const ownCode = usableCodes.find((candidate) => candidate.requesterHash === requesterHash);
  const storedCode = ownCode ?? usableCodes[0];
  if (storedCode === undefined) {
    throw createExpiredCodeError();
  }

  const maxAttempts = ownCode ? MAX_ATTEMPTS : MAX_ATTEMPTS_FROM_OTHER_IP;
  if (!(await codeRepository.claimAttempt(db, storedCode.id, maxAttempts))) {
    throw new HttpError(401, 'code_locked', 'Too many wrong tries. Ask for a new code.');
  }
  if (hashCode(storedCode.id, code) !== storedCode.codeHash) {
    throw new HttpError(401, 'code_incorrect', "That code isn't right. Check it and try again.");
  }
  return storedCode.id;
}

/** Disables every code of `email`. Of concurrent calls with one `codeId`, one succeeds. */
export async function consumeSignInCode(
  { db }: TransactionContext,
  email: string,
  codeId: string,
): Promise<void> {
  await codeRepository.lockEmail(db, email);
  const disabledCodeIds = await codeRepository.disableCodes(db, email);
  if (!disabledCodeIds.includes(codeId)) {
    throw createExpiredCodeError();
  }
}
