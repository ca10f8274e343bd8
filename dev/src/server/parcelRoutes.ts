import { CARRIER_IDS } from '@danchu/domain';
import { Router } from 'express';
import * as v from 'valibot';
import type { Controls } from './controls';
import { answer, fieldsOf, isFromPage } from './forms';

const parcelIn = (body: unknown) =>
  fieldsOf(body, { carrier: v.picklist(CARRIER_IDS), trackingNo: v.string() });

export function parcelRoutes(controls: Controls) {
  const { carriers } = controls.standIns;
  return Router()
    .post('/status', async ({ body }, response) => {
      response.json(await carriers.lookUp(parcelIn(body)));
    })
    .post('/deliver', async (request, response) => {
      carriers.mark(parcelIn(request.body), 'delivered');
      // A person should not have to wait for the backend's next look at the carriers.
      if (isFromPage(request)) await controls.finishDueWork();
      answer(response);
    });
}
