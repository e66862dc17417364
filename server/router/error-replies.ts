import type { FastifyError, FastifyReply } from 'fastify';
import type { Logger } from 'pino';
import { ERROR_STATUS, type ApiErrorBody } from '../../src/interfaces/api/errors';
import { Refusal, rootCause } from '../services/errors';

/** SQLSTATE classes and socket errors that mean the database is away, full or read-only, and pg's own, which have no code. */
const OUTAGE_CODE = /^(08|25006|53|57P|40|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH)/;
/** Each has many codes. A stopped PostgreSQL takes its Unix socket with it, for one. */
const OUTAGE_CALLS = ['connect', 'getaddrinfo'];
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client .* not queryable)/;
/** A NUL byte, which PostgreSQL cannot store. */
const UNSTORABLE_TEXT = ['22021', '22P05'];

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const problems = error.validation.map(({ instancePath, message = 'invalid' }) => [
      instancePath.slice(1) || (error.validationContext ?? 'body'),
      message,
    ]);
    const fields = Object.fromEntries(problems.reverse()) as Record<string, string>;
    return new Refusal('invalid_input', 'Some fields are missing or wrong.', { fields });
  }
  const status = error.statusCode ?? 500;
  if (status === 403) return new Refusal('forbidden', 'This is not allowed.');
  if (status === 404) return new Refusal('not_found', 'There is nothing here.');
  if (status === 413) return new Refusal('too_large', 'The body is too large.');
  if (status === 415) return new Refusal('unsupported_type', 'This content type is not accepted here.');
  if (status < 500) return new Refusal('invalid_input', 'The request is malformed.');

  const { code, message, syscall = '' } = rootCause(error);
  if (UNSTORABLE_TEXT.includes(String(code))) return new Refusal('invalid_input', 'Text may not hold a NUL byte.');
  return OUTAGE_CODE.test(String(code)) || OUTAGE_CALLS.includes(syscall) || OUTAGE_MESSAGE.test(message)
    ? new Refusal('unavailable', 'The service is unavailable. Try again shortly.')
    : new Refusal('internal', 'Something went wrong on the server.');
}

/** Sets the status and headers, and logs a fault. The body is left to the caller. */
export function startErrorReply(error: FastifyError, reply: FastifyReply, log: Logger): Refusal {
  const refusal = asRefusal(error);
  const status = ERROR_STATUS[refusal.code];
  if (status >= 500) log.error({ err: error, route: reply.request.routeOptions.url }, 'request failed');
  if (refusal.details.retryAfterSeconds) reply.header('retry-after', refusal.details.retryAfterSeconds);
  reply.code(status);
  return refusal;
}

/** Gives every failure one shape. Other errors' own messages can quote the input, so they are never sent. */
export function replyWithError(error: FastifyError, reply: FastifyReply, log: Logger): void {
  const refusal = startErrorReply(error, reply, log);
  const body: ApiErrorBody = { code: refusal.code, message: refusal.message, ...refusal.details };
  reply.type('application/json').send(JSON.stringify(body));
}
