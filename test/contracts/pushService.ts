import type {
  PushMessage,
  PushService as Receiver,
} from '@danchu/app/src/integrations/pushService';
import type { PushService as Sender } from '@danchu/functions/integrations/pushService';
import { expect, onTestFinished, test } from 'vitest';
import { unique } from '../support/samples';

interface PushUnderTest {
  sender: Sender;
  newDevice(): Receiver;
  /** Writes a Notification document, as the server does before it pushes, and gives its id. */
  storeNotification(userId: string): Promise<string>;
}

export function pushServiceContract({ sender, newDevice, storeNotification }: PushUnderTest) {
  async function pushTo(userId: string) {
    const notificationId = await storeNotification(userId);
    const payload = { notificationId, title: '판매됐어요', body: '데님 자켓', path: '/my' };
    await sender.send(userId, 'order_paid', payload);
    return payload;
  }

  async function deviceOf(userId: string) {
    const device = newDevice();
    const received: PushMessage[] = [];
    device.onReceive((message) => received.push(message));
    expect(await device.register(userId)).toBe('granted');
    onTestFinished(() => device.unregister(userId));
    return { device, received };
  }

  test('a device gets each of its member’s pushes once, and none from before it registered', async () => {
    const member = unique();
    await pushTo(member);
    const { received } = await deviceOf(member);
    await pushTo(unique());

    const first = await pushTo(member);
    await expect.poll(() => received).toEqual([first]);
    const second = await pushTo(member);
    await expect.poll(() => received).toEqual([first, second]);
  });

  test('a device that changes hands gets nothing more for its last member', async () => {
    const [last, next] = [unique(), unique()];
    const { device, received } = await deviceOf(last);
    const unheard: PushMessage[] = [];
    device.onReceive((message) => unheard.push(message))();
    await device.unregister(last);
    await device.register(next);

    await pushTo(last);
    const own = await pushTo(next);
    await expect.poll(() => received).toEqual([own]);
    expect(unheard).toEqual([]);
  });
}
