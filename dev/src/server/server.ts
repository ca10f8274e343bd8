import cors from 'cors';
import express, { type ErrorRequestHandler } from 'express';
import { HttpError } from '../httpError';
import { hostNamesOf, type Place } from '../place';
import type { Controls } from './controls';
import { gatewayRoutes } from './gatewayRoutes';
import { mediaRoutes } from './mediaRoutes';
import { pageAssets } from './pages/layout';
import { parcelRoutes } from './parcelRoutes';
import { providerRoutes } from './providerRoutes';
import { stackRoutes } from './stackRoutes';

/** A site that the developer happens to have open gets neither answers nor effects. */
const ownPagesOnly = (place: Place) =>
  cors({
    origin(origin, decide) {
      const isOwn = !origin || hostNamesOf(place).includes(URL.parse(origin)?.hostname ?? '');
      decide(isOwn ? null : new HttpError(403, 'Only this stack’s own pages may call it.'), true);
    },
  });

const answerWithError: ErrorRequestHandler = (error: HttpError, _request, response, _next) => {
  response
    .status(error.status ?? 500)
    .type('text')
    .send(error.message);
};

export const standInServer = (controls: Controls) =>
  express()
    .use(ownPagesOnly(controls.place))
    .use(pageAssets)
    .use('/media', mediaRoutes(controls.standIns.media, controls.auth))
    .use(express.json({ type: ['json', 'text'] }), express.urlencoded())
    .use(stackRoutes(controls))
    .use(gatewayRoutes(controls.standIns.gateway))
    .use('/parcels', parcelRoutes(controls))
    .use('/providers', providerRoutes(controls.place))
    .use(answerWithError);
