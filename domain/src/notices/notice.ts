import type { Locale } from '../locale';

export const NOTICE_TOPICS = ['orders', 'following', 'events', 'account'] as const;
export type NoticeTopic = (typeof NOTICE_TOPICS)[number];

/** One kind of news, worded once for the list, the toast and the mail. */
export type Notice<Payload> = {
  topic: NoticeTopic;
  /** For news that costs money if missed. */
  mailed?: true;
  /** The screen that it opens. */
  path: (payload: Payload) => string;
} & Record<Locale, (payload: Payload) => [title: string, body: string]>;

export const notice = <Payload extends object>(declaration: Notice<Payload>): Notice<Payload> =>
  declaration;
