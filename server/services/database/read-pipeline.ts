import pg from 'pg';

const TAKES_A_LOCK = / for (update|no key update|share|key share)\b|pg_advisory/;

/** So prepare a read only if it is quick: those behind it in the pipeline wait for it. */
const isPreparedRead = ({ name, text }: pg.QueryConfig) =>
  name !== undefined && text.startsWith('select ') && !TAKES_A_LOCK.test(text);

/**
 * Sending a small statement costs more than running it, and each signed-in request has two or three. So the pool's
 * prepared reads share one more connection, where none waits for another's answer before it is sent, and those of one
 * turn of the event loop leave in one write. Returns the function that closes it.
 */
export function pipelineReads(pool: pg.Pool): () => Promise<void> {
  let current: Promise<pg.Client> | undefined;

  /** The statements that wait get the error. The next one opens a new connection. */
  function forget(connection: Promise<pg.Client>) {
    if (current === connection) current = undefined;
  }

  function connect(config: pg.ClientConfig): Promise<pg.Client> {
    const client = new pg.Client({ ...config, pipeline: true });
    const connection = client.connect().then(() => client);
    client.on('error', () => forget(connection));
    connection.catch(() => forget(connection));
    return connection;
  }

  async function read(statement: pg.QueryConfig, values?: unknown[]) {
    const connection = (current ??= connect(pool.options));
    const client = await connection;
    const { stream } = client.connection;
    if (!stream.writableCorked) {
      stream.cork();
      setImmediate(() => stream.uncork());
    }
    try {
      return await client.query(statement, values);
    } finally {
      // A statement that times out destroys the socket, some time before the client tells of it.
      if (stream.destroyed) forget(connection);
    }
  }

  const onPool = pool.query.bind(pool);
  pool.query = ((statement: pg.QueryConfig, values?: unknown[]) =>
    isPreparedRead(statement) ? read(statement, values) : onPool(statement, values)) as typeof pool.query;

  return async () => (await current?.catch(() => undefined))?.end();
}
