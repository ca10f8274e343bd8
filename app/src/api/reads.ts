import { send } from './call';
import { requestCheck } from './checkRequests';
import type { AnswerTo, Description, Listenable, Row } from './descriptions';
import { Failure } from './failure';
import { loadFirebase } from './firebase';
import { requireOnline } from './online';
import { trackPendingRead } from './pendingReads';
import { shareRows } from './queryClient';

const shared = <D extends Description>(description: D, answer: unknown) =>
  (description.kind === 'query'
    ? shareRows(description.collection, answer as Row[])
    : answer) as AnswerTo<D>;

async function ask(description: Description): Promise<unknown> {
  if (description.kind === 'call')
    return send(description.area, description.action, description.fields);
  try {
    const { database } = await loadFirebase();
    return await database.fetch(description);
  } catch (error) {
    if (error instanceof Failure) requestCheck('silence');
    throw error;
  }
}

/** The server's answer now. Throws a `Refusal` or a `Failure`. */
export async function fetchOnce<D extends Description>(description: D): Promise<AnswerTo<D>> {
  requireOnline();
  const finishRead = trackPendingRead();
  return shared(description, await ask(description).finally(finishRead));
}

/**
 * Each of the server's answers, until the returned function is called. With no connection it is
 * silent, and carries on by itself later; after `onError` it has ended.
 */
export function listen<D extends Listenable>(
  description: D,
  onAnswer: (answer: AnswerTo<D>) => void,
  onError: (error: Error) => void,
): () => void {
  let isStopped = false;
  let stop: (() => void) | undefined;
  const finishRead = trackPendingRead();
  const reportError = (error: Error) => {
    finishRead();
    onError(error);
  };
  loadFirebase()
    .then(({ database }) => {
      if (isStopped) return;
      stop = database.listen(description, {
        onAnswer(answer) {
          finishRead();
          onAnswer(shared(description, answer));
        },
        onError: reportError,
        onSilence: () => requestCheck('silence'),
      });
    })
    .catch((error: unknown) => {
      if (!isStopped)
        reportError(error instanceof Failure ? error : new Failure('unexpected', error));
    });
  return () => {
    isStopped = true;
    finishRead();
    stop?.();
  };
}
