import type { NoticeType } from '@danchu/domain';

/** Already worded in the reader's language. */
export interface PushPayload {
  notificationId: string;
  title: string;
  body: string;
  path: string;
}

/** The sending half of push. The app holds `register` and `onReceive`. */
export interface PushService {
  /** Does nothing for a member with no registered device. */
  send(userId: string, type: NoticeType, payload: PushPayload): Promise<void>;
}
