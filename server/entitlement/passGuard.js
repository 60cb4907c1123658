import { switchedOff } from '../http/switchedOff.js';
import { Refusal } from '../refusal.js';
import { createPasses } from './passes.js';

/** An `onRequest` hook, so that nothing is read from a caller who has no pass. */
export const createPassGuard = (app, parts) => {
  const passes = createPasses(parts);
  if (!passes) {
    return switchedOff(app, 'Lab analysis', ['PASS_SECRET']);
  }
  return async (request, reply) => {
    const [, pass] =
      /^Bearer (\S+)$/i.exec(request.headers.authorization) ?? [];
    if (!pass || !(await passes.isValid(pass))) {
      reply.header('www-authenticate', 'Bearer');
      throw new Refusal(
        'pass_required',
        'Send a current pass from POST /entitlement/verify.',
        401,
      );
    }
  };
};
