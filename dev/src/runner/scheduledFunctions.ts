import type { Ports } from '../addresses';
import { functionUrl } from '../place';
import { postJson } from '../request';

export type ScheduledFunctionName = 'sweepEveryMinute' | 'sweepHourly';

/**
 * Runs a scheduled function through an HTTP function of the dev entry. The emulator's own URL for it
 * changes whenever triggers are enabled again, and an outdated URL answers 204 without running it.
 */
export const runScheduledFunction = (ports: Ports, name: ScheduledFunctionName) =>
  postJson(functionUrl(ports, 'runScheduledFunction'), { name });
