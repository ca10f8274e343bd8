// This comes first: Google's libraries read the environment as they load.
import './stayLocal';
import { REGION } from '@danchu/domain';
import { createBackend, type Backend } from '@danchu/functions/backend';
import { createCloudFunctions } from '@danchu/functions/cloudFunctions';
import { onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { finishDueWorkBesideTriggers } from '../dueWork';
import { placeOfThisProcess } from '../place';
import type { ScheduledFunctionName } from '../runner/scheduledFunctions';
import { devServices } from './services';

const createServices = () => devServices(placeOfThisProcess(), logger);

const cloudFunctions = createCloudFunctions(createServices);
const requestOptions = { region: REGION, timeoutSeconds: 540 };

let backend: Backend | undefined;

/** The stand-in server calls this after it moves the clock. */
const finishDueWork = onRequest(requestOptions, async (_request, response) => {
  await finishDueWorkBesideTriggers((backend ??= createBackend(createServices())));
  response.end();
});

/** The runner calls this in place of Cloud Scheduler. */
const runScheduledFunction = onRequest(requestOptions, async (request, response) => {
  const name: ScheduledFunctionName = request.body.name;
  await cloudFunctions[name].run({ scheduleTime: new Date().toISOString() });
  response.end();
});

export = { ...cloudFunctions, finishDueWork, runScheduledFunction };
