import { drawNotices } from '../draws/notices';
import type { Locale } from '../locale';
import { marketNotices } from '../markets/notices';
import { moneyNotices } from '../money/notices';
import { disputeNotices } from '../orders/disputeNotices';
import { orderNotices } from '../orders/notices';
import { trustNotices } from '../trust/notices';
import { wardrobeNotices } from '../wardrobes/notices';
import type { Notice, NoticeTopic } from './notice';

const declared = {
  ...orderNotices,
  ...disputeNotices,
  ...moneyNotices,
  ...trustNotices,
  ...wardrobeNotices,
  ...marketNotices,
  ...drawNotices,
};

export type NoticeType = keyof typeof declared;
type Payloads = { [T in NoticeType]: (typeof declared)[T] extends Notice<infer P> ? P : never };

const notices: { [T in NoticeType]: Notice<Payloads[T]> } = declared;

/** A type of news with its payload. */
export type News<T extends NoticeType = NoticeType> = {
  [K in T]: { type: K; payload: Payloads[K] };
}[T];

export type Notification = News & {
  id: string;
  userId: string;
  topic: NoticeTopic;
  read: boolean;
  createdAt: Date;
  /** Set only by a fan-out. Firestore's time-to-live policy deletes the notification then. */
  expiresAt?: Date;
};

export interface NoticeCollections {
  notifications: Notification;
}

export const topicOf = (type: NoticeType): NoticeTopic => notices[type].topic;

export function describeNews<T extends NoticeType>({ type, payload }: News<T>, locale: Locale) {
  const kind: Notice<Payloads[T]> = notices[type];
  const [title, body] = kind[locale](payload);
  return { title, body, path: kind.path(payload), topic: kind.topic, mailed: kind.mailed ?? false };
}
