import type { FastifyInstance } from 'fastify';
import { OperatorError, rootCause } from './errors';

export class PortInUseError extends OperatorError {}

/** Returns the address that it listens on. */
export async function listen(app: FastifyInstance, host: string, port: number): Promise<string> {
  try {
    return await app.listen({ host, port });
  } catch (error) {
    const { code, syscall } = rootCause(error);
    if (code === 'EADDRINUSE') {
      throw new PortInUseError(`Port ${port} is in use. Stop the program that has it, or set PORT to another.`);
    }
    if (syscall !== 'listen' && syscall !== 'getaddrinfo') throw error;
    throw new OperatorError(`Cannot listen on ${host}, port ${port} (${String(code)}). Check HOST and PORT.`);
  }
}
