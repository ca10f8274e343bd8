/** Money never waits behind bulk work, because each lane is swept on its own. */
export const JOB_LANES = ['money', 'bulk'] as const;
export type JobLane = (typeof JOB_LANES)[number];

/** A job shows in the operator's list after this many failures in a row. It keeps trying. */
export const FAILURES_BEFORE_ALERT = 3;

export interface Job {
  id: string;
  kind: string;
  lane: JobLane;
  payload: object;
  /** When to run it next; while it runs, when its lease lapses. Null once done. */
  runAt: Date | null;
  running: boolean;
  attempts: number;
  failures: number;
  lastError: string | null;
  /** How far a long job has come. */
  cursor: string | null;
  createdAt: Date;
  /** Firestore's time-to-live removes a finished job then. */
  expiresAt: Date | null;
}

export interface OperatorLogEntry {
  id: string;
  operatorId: string;
  action: string;
  fields: Record<string, string>;
  /** Stays `started` if the call ended without an answer. */
  outcome: 'started' | 'done' | 'refused';
  createdAt: Date;
}

/** Media keys that a document stopped using. A job removes the files that no other document uses. */
export interface PhotoRelease {
  id: string;
  uploaderId: string;
  keys: string[];
}

export interface OperationCollections {
  jobs: Job;
  operatorLog: OperatorLogEntry;
  photoReleases: PhotoRelease;
  rateLimits: { count: number; expiresAt: Date };
}
