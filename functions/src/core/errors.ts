import { GrpcStatus } from 'firebase-admin/firestore';

const hasStatus = (status: GrpcStatus) => (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === status;

export const isAlreadyThere = hasStatus(GrpcStatus.ALREADY_EXISTS);
export const isMissing = hasStatus(GrpcStatus.NOT_FOUND);
/** A write whose `lastUpdateTime` no longer holds. */
export const isStaleWrite = hasStatus(GrpcStatus.FAILED_PRECONDITION);
/** A transaction that lost to others every time it ran. */
export const isContention = hasStatus(GrpcStatus.ABORTED);

/**
 * The SDK resends an aborted query with the id of its closed transaction. The emulator rejects that
 * with a message that the SDK does not retry on, so this restores the retryable status.
 */
export function restoreAbortedStatus(error: unknown): never {
  const isClosedTransaction =
    error instanceof Error && error.message.includes('Transaction is invalid or closed');
  throw isClosedTransaction ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
}

/** For `.catch`: lets one expected kind of error pass, and gives undefined for it. */
export const ignoring = (isExpected: (error: unknown) => boolean) => (error: unknown) => {
  if (!isExpected(error)) throw error;
  return undefined;
};

const EMAIL_ADDRESS = /[^\s<@/]+(?:@|%40)[^\s>/]+/g;
/** Six or more digits: a sign-in code, or a phone, account or tracking number. */
const LONG_NUMBER = /\d(?:[ -]?\d){5,}/g;
const MAX_DESCRIPTION_LENGTH = 2_000;

/** An error in words fit for a log. Mail servers and gateways quote addresses and numbers back. */
export const describeError = (error: unknown): string =>
  (error instanceof Error ? (error.stack ?? error.message) : String(error))
    .slice(0, MAX_DESCRIPTION_LENGTH)
    .toWellFormed()
    .replace(EMAIL_ADDRESS, '[hidden]')
    .replace(LONG_NUMBER, '[hidden]');
