import { HOUR, after, dayOf, nextBusinessDay, startOf } from '@danchu/domain';
import { readHolidays } from '@danchu/functions/services/holidays/table';
import { Router } from 'express';
import * as v from 'valibot';
import { urlOf } from '../addresses';
import { TEST_LOGIN_NAMES, TEST_LOGINS } from '../testLogins';
import type { Controls } from './controls';
import { answer, fieldsOf } from './forms';
import { controlPage } from './pages/controlPage';
import { legalPage } from './pages/legalPage';

export function stackRoutes(controls: Controls) {
  const { auth, db, place } = controls;
  const { clock, inbox } = controls.standIns;

  async function catchUp() {
    await controls.finishDueWork();
    return { now: clock.now() };
  }

  return Router()
    .get('/', async ({ hostname }, response) => {
      response.send(await controlPage(controls, urlOf(place.ports.app, hostname)));
    })
    .get('/ready', (_request, response) => {
      response.sendStatus(controls.isReady ? 200 : 503);
    })
    .get('/mail', ({ query }, response) => {
      const { to } = fieldsOf(query, { to: v.string() });
      response.json(inbox.to(to).map(({ subject, text }) => ({ subject, text })));
    })
    .get('/legal/:name', ({ params }, response) => {
      response.send(legalPage(fieldsOf(params, { name: v.picklist(['terms', 'privacy']) }).name));
    })
    .get('/clock', (_request, response) => {
      response.json({ now: clock.now() });
    })
    .post('/clock', async ({ body }, response) => {
      const { now, ahead } = fieldsOf(body, {
        now: v.optional(v.pipe(v.string(), v.toDate())),
        ahead: v.optional(v.pipe(v.unknown(), v.toNumber(), v.minValue(0), v.maxValue(1e12))),
      });
      if (now) clock.set(now);
      if (ahead) clock.advance(ahead);
      answer(response, await catchUp());
    })
    .post('/clock/next-business-day', async (_request, response) => {
      const day = nextBusinessDay(dayOf(clock.now()), await readHolidays(db));
      clock.set(after(startOf(day), 12 * HOUR));
      answer(response, await catchUp());
    })
    .post('/logins/:name', async ({ params }, response) => {
      const email = TEST_LOGINS[fieldsOf(params, { name: v.picklist(TEST_LOGIN_NAMES) }).name];
      const [known] = (await auth.getUsers([{ email }])).users;
      const { uid } = known ?? (await auth.createUser({ email, emailVerified: true }));
      response.json({ token: await auth.createCustomToken(uid) });
    })
    .post('/reset', async (_request, response) => {
      await controls.reset();
      answer(response);
    })
    .post('/market', async ({ hostname }, response) => {
      const path = await controls.openMarketSoon();
      answer(response, { path }, urlOf(place.ports.app, hostname) + path);
    });
}
