/** Why the server should be asked for its time: a countdown opened, or a request got no answer. */
export type CheckReason = 'countdown' | 'silence';

let listener: ((reason: CheckReason) => void) | null = null;

export const requestCheck = (reason: CheckReason) => listener?.(reason);

export function onCheckRequest(check: (reason: CheckReason) => void): () => void {
  listener = check;
  return () => {
    listener = null;
  };
}
