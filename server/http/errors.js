import { databaseDown, isOutage } from '../database/outage.js';
import { Refusal } from '../refusal.js';

const RETRY_AFTER_SECONDS = 5;

const CODES = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'rate_limited',
};

/** Every error answers `{code, message}`. */
export const sendError = (error, request, reply) => {
  if (error.code === 'database_down') {
    reply.header('retry-after', RETRY_AFTER_SECONDS);
  }
  if (error instanceof Refusal) {
    return reply
      .code(error.statusCode)
      .send({ code: error.code, message: error.message });
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return reply.code(error.statusCode).send({
      code: CODES[error.statusCode] ?? 'bad_request',
      message: error.message,
    });
  }
  request.log.error(
    { err: error, route: request.routeOptions.url },
    'request failed',
  );
  if (isOutage(error)) {
    return sendError(databaseDown(), request, reply);
  }
  return reply.code(500).send({
    code: 'server_error',
    message: 'Something went wrong on our side.',
  });
};

export const sendNotFound = (request, reply) =>
  reply
    .code(404)
    .send({ code: 'not_found', message: 'There is no such route.' });
