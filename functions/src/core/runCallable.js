import { z } from 'zod';
import { authorizeCaller } from './callerGuard.js';
import { enforceRateLimit } from './rateLimit.js';
import { createRefusal } from './refusal.js';

/** Checks the caller, validates the input, applies the rate limit and runs the named callable. */
export async function runCallable(context, callables, { name, auth, data, clientAddress }) {
  if (!Object.hasOwn(callables, name)) {
    throw createRefusal('not-found', 'unknown-callable', `no callable is named ${name}`);
  }
  const callable = callables[name];
  const caller = { ...(await authorizeCaller(context, auth, callable)), clientAddress };
  const input = parseInput(callable.input, data ?? {});
  if (callable.rateLimit) {
    const subject = caller.id ?? clientAddress;
    await enforceRateLimit(context, { name, subject, ...callable.rateLimit });
  }
  return (await callable.handler(context, caller, input)) ?? null;
}

function parseInput(schema, data) {
  const result = schema.safeParse(data);
  if (!result.success) {
    throw createRefusal('invalid-argument', 'invalid-input', z.prettifyError(result.error));
  }
  return result.data;
}
