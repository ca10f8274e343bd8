import type { Page, Response } from '@playwright/test';

/** One WebChannel session of Firestore's Listen RPC. */
interface ListenStream {
  /** The URL of the latest request, which holds the session ID. */
  url: URL;
  lastRequestId: number;
  messageCount: number;
  targetIds: Set<number>;
}

/**
 * The Firestore emulator keeps the listen targets of a page that has unloaded, and runs their queries
 * again on every write to their collections, so each test would slow down all later ones. This records
 * a page's targets and removes them afterwards, with the messages that the SDK sends to unsubscribe.
 */
export class ListenTargetTracker {
  private readonly streams: ListenStream[] = [];

  constructor(private readonly page: Page) {
    page.on('response', this.recordResponse);
  }

  /** Call this after the page has unloaded the app. */
  async removeTargets() {
    this.page.off('response', this.recordResponse);
    for (const stream of this.streams) {
      const isEstablished = stream.url.searchParams.has('SID');
      if (isEstablished && stream.targetIds.size > 0) await sendRemoveTargets(stream);
    }
  }

  private readonly recordResponse = (response: Response) => {
    const url = new URL(response.url());
    if (!url.pathname.endsWith('/Listen/channel') || !response.ok()) return;

    const isHandshake = !url.searchParams.has('SID');
    if (isHandshake)
      this.streams.push({ url, lastRequestId: 0, messageCount: 0, targetIds: new Set() });
    const stream = this.streams.at(-1);
    if (!stream || url.searchParams.get('TYPE') === 'terminate') return;

    stream.url = url;
    const body = response.request().postData();
    if (body) recordMessages(stream, new URLSearchParams(body));
  };
}

function recordMessages(stream: ListenStream, body: URLSearchParams) {
  const count = Number(body.get('count'));
  stream.lastRequestId = Number(stream.url.searchParams.get('RID'));
  stream.messageCount = Number(body.get('ofs')) + count;
  for (let index = 0; index < count; index += 1) {
    const { addTarget, removeTarget } = JSON.parse(body.get(`req${index}___data__`)!);
    if (addTarget) stream.targetIds.add(addTarget.targetId);
    if (removeTarget) stream.targetIds.delete(removeTarget);
  }
}

/** The emulator responds with 400 if it has already closed the session, which is no failure here. */
async function sendRemoveTargets({ url, lastRequestId, messageCount, targetIds }: ListenStream) {
  const { VER, SID, AID, database } = Object.fromEntries(url.searchParams);
  const query = new URLSearchParams({ VER, SID, AID, database, RID: String(lastRequestId + 1) });
  const body = new URLSearchParams({ count: String(targetIds.size), ofs: String(messageCount) });
  for (const [index, removeTarget] of [...targetIds].entries()) {
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget }));
  }
  const response = await fetch(`${url.origin}${url.pathname}?${query}`, { method: 'POST', body });
  await response.text();
}
