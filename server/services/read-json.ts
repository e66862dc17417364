const MOST_BYTES = 512 * 1024;

/** An outside service's JSON, or nothing when the reply is not JSON or is too large to be what we asked for. */
export async function readJson(response: Response, mostBytes = MOST_BYTES): Promise<unknown> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > mostBytes) return undefined;
    chunks.push(chunk);
  }
  try {
    return JSON.parse(new TextDecoder().decode(Buffer.concat(chunks)));
  } catch {
    return undefined;
  }
}
