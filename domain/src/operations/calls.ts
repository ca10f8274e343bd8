import * as v from 'valibot';
import { action } from '../calls/action';
import { idField } from '../fields';

export const operationAdminActions = {
  retryJob: action({ access: 'operator', input: v.object({ jobId: idField }) }),
};
