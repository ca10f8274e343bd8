import {
  contract,
  readProblem,
  Refusal,
  type AccessOf,
  type Action,
  type ActionName,
  type Area,
  type Input,
  type Result,
} from '@danchu/domain';
import * as v from 'valibot';
import { admit, type Caller, type Identity } from './caller';
import type { Context } from './context';
import { isContention } from './errors';
import { logOperatorAction } from './operatorLog';
import { countAgainst } from './rateLimit';

/** The service behind one action. Its caller is admitted and its input clean before it runs. */
export type Handler<A extends Area, N extends ActionName<A>> = (
  ctx: Context,
  caller: Caller<AccessOf<A, N>>,
  input: Input<A, N>,
  clientKey?: string | null,
) => Promise<Result<A, N>>;

export type Routes<A extends Area, Names extends ActionName<A> = ActionName<A>> = {
  [N in Names]: Handler<A, N>;
};

export type Routers = { [A in Area]: Routes<A> };

type AnyHandler = (
  ctx: Context,
  caller: unknown,
  input: unknown,
  clientKey: string | null,
) => Promise<object | void>;

function parseActionName(data: unknown, area: Area): string {
  const named = v.safeParse(v.object({ action: v.picklist(Object.keys(contract[area])) }), data);
  if (!named.success) throw new Refusal('unknown_action');
  return named.output.action;
}

function checkInput({ input }: Action, data: unknown): object {
  const checked = v.safeParse(input, data, { abortEarly: true });
  if (checked.success) return checked.output as object;
  const [issue] = checked.issues;
  const { code, values } = readProblem(issue.message);
  throw new Refusal('invalid_input', {
    ...values,
    field: v.getDotPath(issue) ?? '',
    problem: code,
  });
}

/** Takes one call to its service: caller, input, rate, and the operator log. */
export async function dispatch(
  ctx: Context,
  routers: Routers,
  area: Area,
  identity: Identity | null,
  data: unknown,
  clientKey: string | null = null,
): Promise<object> {
  const name = parseActionName(data, area);
  // The contract and `Routers` tie each name to its types; past this point the name is only a string.
  const action = Reflect.get(contract[area], name) as Action;
  const handler = Reflect.get(routers[area], name) as AnyHandler;

  try {
    const caller = await admit(ctx, action.access, identity);
    const input = checkInput(action, data);
    const run = async () => (await handler(ctx, caller, input, clientKey)) ?? {};
    if (!identity) return await run();

    if (action.rateLimit) await countAgainst(ctx, `${identity.uid}_${name}`, action.rateLimit);
    if (action.access !== 'operator' || action.readOnly) return await run();
    return await logOperatorAction(ctx, { operatorId: identity.uid, action: name, input }, run);
  } catch (error) {
    throw isContention(error) ? new Refusal('busy') : error;
  }
}
