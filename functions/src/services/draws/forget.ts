import type { Context } from '../../core/context';
import { entrantRecount } from './entries';

export async function forgetMember(ctx: Context, userId: string): Promise<void> {
  const entries = ctx.db.collection('drawEntries').where('userId', '==', userId);
  for await (const page of ctx.db.pages(entries)) {
    await Promise.all(
      page.map(async (entry) => {
        await entry.ref.delete();
        await entrantRecount.request(ctx, entry.data().drawId);
      }),
    );
  }
}
