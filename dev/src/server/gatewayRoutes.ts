import { Router } from 'express';
import * as v from 'valibot';
import { HttpError } from '../httpError';
import { FAULT_NAMES, GATEWAY_CALLS } from '../standIns/gateway/faults';
import type { StandInGateway } from '../standIns/gateway/gateway';
import { answer, fieldsOf } from './forms';
import { payPage } from './pages/payPage';

export function gatewayRoutes(gateway: StandInGateway) {
  function paymentAt(id: string) {
    const payment = gateway.payment(id);
    if (!payment) throw new HttpError(404, 'The gateway has no such payment.');
    return payment;
  }

  return Router()
    .get('/pay/:id', ({ params }, response) => {
      response.send(payPage(paymentAt(params.id)));
    })
    .post('/pay/:id', async ({ params, body }, response) => {
      const payment = paymentAt(params.id);
      const settlement = fieldsOf(body, {
        outcome: v.picklist(['approve', 'decline']),
        webhooks: v.optional(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100))),
      });
      await gateway.settle(payment.id, settlement);
      answer(response, { ...payment.status, returnUrl: payment.returnUrl }, payment.returnUrl);
    })
    .post('/gateway/calls/:call', async ({ params, body }, response) => {
      const { call } = fieldsOf(params, { call: v.picklist(GATEWAY_CALLS) });
      response.json(await gateway[call](body.argument));
    })
    .get('/gateway/books', (_request, response) => {
      response.json(gateway.books());
    })
    .post('/gateway/faults', ({ body }, response) => {
      const { fault, turn } = fieldsOf(body, {
        fault: v.picklist(FAULT_NAMES),
        turn: v.picklist(['on', 'off']),
      });
      if (turn === 'on') gateway.faults.add(fault);
      else gateway.faults.remove(fault);
      answer(response);
    })
    .post('/gateway/finish-pending', (_request, response) => {
      gateway.finishPending();
      answer(response);
    })
    .post('/gateway/release-webhooks', async (_request, response) => {
      await gateway.releaseLateWebhooks();
      answer(response);
    });
}
