import { hostMap, isCourtLookup } from '../addresses';
import { NativeError, type Device, type Options } from '../plugin';

/** CapacitorHttp: real requests, to this worker's servers and no others. */
export function http(device: Device) {
  const isAndroid = device.platform === 'android';
  const failure = (androidText: string, exception: string, iosText: string) =>
    isAndroid ? new NativeError(androidText, exception) : new NativeError(iosText, 'NSURLErrorDomain');

  async function request({ url, method = 'GET', params = {}, headers, data, readTimeout = 600_000 }: Options) {
    const address = new URL(url);
    for (const [name, value] of Object.entries(params)) address.searchParams.append(name, String(value));
    const server = hostMap(device.servers).get(address.host);
    if (!server || !device.isOnline) {
      throw failure(
        `Unable to resolve host "${address.host}": No address associated with hostname`,
        'UnknownHostException',
        'The Internet connection appears to be offline.',
      );
    }

    const response = await fetch(`http://${server}${address.pathname}${address.search}`, {
      method,
      headers,
      body: typeof data === 'object' ? JSON.stringify(data) : data,
      redirect: 'manual',
      signal: AbortSignal.timeout(readTimeout),
    }).catch(() => {
      throw failure('timeout', 'SocketTimeoutException', 'The request timed out.');
    });
    const isJson = response.headers.get('content-type')?.includes('application/json');
    return {
      url: address.href,
      status: response.status,
      headers: Object.fromEntries(response.headers),
      data: isJson ? await response.json() : await response.text(),
    };
  }

  const verbs = ['get', 'post', 'put', 'patch', 'delete'].map((verb) => [
    verb,
    (options: Options) => request({ ...options, method: verb.toUpperCase() }),
  ]);
  return {
    name: 'CapacitorHttp',
    methods: { request, ...Object.fromEntries(verbs) },
    mayHoldANumber: (_methodName: string, { url }: Options) => isCourtLookup(url),
  };
}
