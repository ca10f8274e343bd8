// This comes first: Google's libraries read the environment as they load.
import './stayLocal';
import { REGION } from '@danchu/domain';
import { createBackend, type Backend } from '@danchu/functions/backend';
import { createCloudFunctions } from '@danchu/functions/cloudFunctions';
import { onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { finishDueWorkBesideTriggers } from '../dueWork';
import { placeOfThisProcess } from '../place';
import { devServices } from './services';

const createServices = () => devServices(placeOfThisProcess(), logger);

let backend: Backend | undefined;

/** The stand-in server calls this after it moves the clock. */
const finishDueWork = onRequest(
  { region: REGION, timeoutSeconds: 540 },
  async (_request, response) => {
    await finishDueWorkBesideTriggers((backend ??= createBackend(createServices())));
    response.end();
  },
);

export = { ...createCloudFunctions(createServices), finishDueWork };
