import type { Request, Response } from 'express';
import * as v from 'valibot';
import { HttpError } from '../httpError';

/** A request's fields, or a 400 that names the wrong one. */
export function fieldsOf<Entries extends v.ObjectEntries>(sent: unknown, entries: Entries) {
  const checked = v.safeParse(v.object(entries), sent ?? {});
  if (checked.success) return checked.output;
  const [issue] = checked.issues;
  throw new HttpError(400, `${v.getDotPath(issue) ?? 'body'}: ${issue.message}`);
}

export const isFromPage = (request: Request) => request.accepts(['json', 'html']) === 'html';

/** A person goes on to a page; a program gets JSON. */
export function answer(response: Response, result: object = {}, nextPage = '/') {
  if (isFromPage(response.req)) response.redirect(303, nextPage);
  else response.json(result);
}
