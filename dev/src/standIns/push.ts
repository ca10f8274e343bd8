import type { NoticeType } from '@danchu/domain';
import { ignoring, isMissing } from '@danchu/functions/core/errors';
import type { Clock } from '@danchu/functions/integrations/clock';
import type { PushPayload, PushService } from '@danchu/functions/integrations/pushService';
import type { Firestore } from 'firebase-admin/firestore';

/** Stamps the push on its Notification document, where the dev app's half sees it. */
export class StandInPush implements PushService {
  constructor(
    private readonly firestore: Firestore,
    private readonly clock: Clock,
  ) {}

  async send(_userId: string, _type: NoticeType, push: PushPayload) {
    await this.firestore
      .collection('notifications')
      .doc(push.notificationId)
      .update({ push, pushedAt: this.clock.now() })
      .catch(ignoring(isMissing));
  }
}
