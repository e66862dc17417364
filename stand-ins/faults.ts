import type { FastifyReply } from 'fastify';
import type { Reply } from './stand-in';

/** Fails every `failOneIn`th call, with each of the replies in turn and then by dropping the connection. */
export function createFaults(replies: Reply[]) {
  let calls = 0;
  let failures = 0;
  return (reply: FastifyReply, failOneIn: number): boolean => {
    if (failOneIn === 0 || ++calls % failOneIn !== 0) return false;
    const failure = replies[failures++ % (replies.length + 1)];
    if (failure) reply.code(failure.status).send(failure.body);
    else reply.hijack().raw.destroy();
    return true;
  };
}
