/** `unreachable` means that no answer came, so a call may or may not have been carried out. */
export type FailureKind = 'offline' | 'unreachable' | 'unexpected';

/** A request that went wrong, as opposed to a `Refusal`, which is the server's considered answer. */
export class Failure extends Error {
  override name = 'Failure';

  constructor(
    readonly kind: FailureKind,
    cause?: unknown,
  ) {
    super(kind, { cause });
  }
}
