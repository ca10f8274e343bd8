import { idOf, type Job, type JobLane } from '@danchu/domain';
import { FieldPath, type Query, type WriteBatch } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import { ignoring, isAlreadyThere } from '../core/errors';
import type { Tx } from '../core/transaction';

export interface JobRun {
  /** Where an earlier run's last checkpoint stood. */
  cursor: string | null;
  /** Commits the batch and the cursor together, and renews the lease. Fails if the job was taken over. */
  checkpoint(cursor: string, batch?: WriteBatch): Promise<void>;
}

/** Work outside a call. It runs at least once: again after a throw or crash, or at the time it returns. */
export interface JobKind<Payload extends object = object> {
  name: string;
  lane: JobLane;
  run(ctx: Context, payload: Payload, run: JobRun): Promise<{ againAt: Date } | void>;
}

/** Runs a job's code on every document that a query finds due. */
export interface Sweep {
  job: JobKind<{ id: string }>;
  /** Null when there is nothing to look for now. */
  due(ctx: Context): Query<unknown> | null | Promise<Query<unknown> | null>;
}

/** What one part of the product does in the background. */
export interface Work {
  jobs?: JobKind[];
  everyMinute?: Sweep[];
  hourly?: Sweep[];
}

/** `query` in id order, starting after `cursor`, which is the id of the last document handled. */
export function resumeQuery<T>(query: Query<T>, cursor: string | null): Query<T> {
  const orderedById = query.orderBy(FieldPath.documentId());
  return cursor ? orderedById.startAfter(cursor) : orderedById;
}

export function newJob<Payload extends object>(
  kind: JobKind<Payload>,
  subject: string,
  payload: Payload,
  now: Date,
  runAt = now,
): Job {
  const progress = { running: false, attempts: 0, failures: 0, lastError: null, cursor: null };
  const times = { runAt, createdAt: now, expiresAt: null };
  return {
    id: idOf(kind.name, subject),
    kind: kind.name,
    lane: kind.lane,
    payload,
    ...progress,
    ...times,
  };
}

/** Adds a job to a transaction. One of the same kind and subject starts over. */
export function enqueue<Payload extends object>(
  tx: Tx,
  kind: JobKind<Payload>,
  subject: string,
  payload: Payload,
  runAt?: Date,
) {
  const job = newJob(kind, subject, payload, tx.now, runAt);
  tx.set('jobs', job.id, job);
}

/** Adds a job unless one of the same kind and subject was added before. */
export async function enqueueOnce<Payload extends object>(
  { db, clock }: Context,
  kind: JobKind<Payload>,
  subject: string,
  payload: Payload,
) {
  const job = newJob(kind, subject, payload, clock.now());
  // Reading first keeps a rush of callers from queueing for the document's lock.
  if (await db.find('jobs', job.id)) return;
  await db.doc('jobs', job.id).create(job).catch(ignoring(isAlreadyThere));
}
