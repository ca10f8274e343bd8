import express, { Router, type Request } from 'express';
import type { Auth } from 'firebase-admin/auth';
import { HttpError } from '../httpError';
import { MAX_MEDIA_BYTES, type MediaFiles } from '../standIns/mediaFiles';

export function mediaRoutes(media: MediaFiles, auth: Auth) {
  async function bearerOf(request: Request): Promise<string> {
    const token = request.get('authorization')?.replace(/^Bearer /i, '') ?? '';
    try {
      return (await auth.verifyIdToken(token)).uid;
    } catch {
      throw new HttpError(401, 'Send a member’s ID token as the bearer.');
    }
  }

  const anyBytes = express.raw({ type: () => true, limit: MAX_MEDIA_BYTES });

  return Router()
    .post('/', anyBytes, async (request, response) => {
      const key = await media.save(await bearerOf(request), request.body ?? Buffer.of());
      response.json({ key });
    })
    .delete('/:uid/:name', async (request, response) => {
      await media.remove(await bearerOf(request), `${request.params.uid}/${request.params.name}`);
      response.json({});
    })
    .use(express.static(media.folder, { immutable: true, maxAge: '1y', redirect: false }));
}
