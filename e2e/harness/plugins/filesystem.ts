import { posix } from 'node:path';
import { NativeError, type Device, type Options } from '../plugin';

const CACHE = {
  android: '/data/user/0/org.immigrationcasetracker.app/cache',
  ios: '/var/mobile/Containers/Data/Application/0A1B/Library/Caches',
};
const BASE64 = /^[A-Za-z\d+/]*={0,2}$/;

const refusal = (number: number, message: string) =>
  new NativeError(message, `OS-PLUG-FILE-${String(number).padStart(4, '0')}`);

/** The app's cache and its folder that is never backed up. Any other is backed up or public, so it is refused here. */
export function filesystem(device: Device, onRoomFreed: (bytes: number) => void) {
  const { platform, leaks } = device;
  const root = CACHE[platform];
  const roots = { CACHE: root, LIBRARY_NO_CLOUD: posix.join(root, platform === 'ios' ? '../NoCloud' : '../files') };
  const files = new Map<string, Buffer>();
  const folders = new Set(Object.values(roots));

  const uriOf = (path: string) => `file://${encodeURI(path)}`;
  const pathOf = (uri: string) => decodeURI(uri.replace('file://', ''));
  const inside = (folder: string) => [...folders, ...files.keys()].filter((path) => path.startsWith(`${folder}/`));

  const filesIn = (folder: string) =>
    inside(folder).flatMap((path) => (files.has(path) ? [posix.relative(folder, path)] : []));

  function resolve({ path, directory }: Options) {
    if (typeof path !== 'string') throw refusal(5, "The input parameters aren't valid.");
    const full = (directory in roots ? posix.join(roots[directory], path) : pathOf(path)).replace(/\/$/, '');
    if (!Object.values(roots).some((one) => `${full}/`.startsWith(`${one}/`)))
      throw refusal(6, `Invalid '${path}' path.`);
    return full;
  }

  function existing(options: Options) {
    const path = resolve(options);
    if (!files.has(path) && !folders.has(path)) throw refusal(8, `Failed because file at '${path}' does not exist.`);
    return path;
  }

  function requireParent(path: string, recursive: boolean) {
    const parent = posix.dirname(path);
    if (folders.has(parent)) return;
    if (!recursive) throw refusal(11, 'Missing parent directory');
    requireParent(parent, true);
    folders.add(parent);
  }

  function remove(path: string, recursive: boolean) {
    if (inside(path).length > 0 && !recursive) throw refusal(12, 'Cannot delete directory with children');
    for (const gone of [path, ...inside(path)]) {
      onRoomFreed(files.get(gone)?.length ?? 0);
      if (!files.delete(gone) && gone !== root) folders.delete(gone);
    }
  }

  const describe = (path: string) => ({
    name: posix.basename(path),
    type: files.has(path) ? 'file' : 'directory',
    size: files.get(path)?.length ?? 0,
    mtime: device.now(),
    uri: uriOf(path),
  });

  const plugin = {
    name: 'Filesystem',
    isFull: false,
    /** The paths of the files in the cache. */
    get cached() {
      return filesIn(root);
    },
    /** The paths of the files that the app keeps for itself. */
    get kept() {
      return filesIn(roots.LIBRARY_NO_CLOUD);
    },
    read: (uri: string) => files.get(pathOf(uri)),

    methods: {
      writeFile(options: Options) {
        const { data, encoding, recursive } = options;
        const path = resolve(options);
        // A Blob does not cross the bridge, and without an encoding the text is read as Base64.
        if (typeof data !== 'string' || !(encoding || BASE64.test(data))) {
          throw refusal(5, "The 'writeFile' input parameters aren't valid.");
        }
        if (plugin.isFull) throw refusal(13, "'writeFile' failed with: No space left on device");
        requireParent(path, recursive);
        const bytes = Buffer.from(data, encoding ? 'utf8' : 'base64');
        leaks.record('cached file', bytes.toString());
        files.set(path, bytes);
        return { uri: uriOf(path) };
      },
      mkdir(options: Options) {
        const path = resolve(options);
        if (folders.has(path)) throw refusal(10, `Directory at '${path}' already exists, cannot be overwritten.`);
        requireParent(path, options.recursive);
        folders.add(path);
      },
      readdir(options: Options) {
        const folder = existing(options);
        return {
          files: inside(folder)
            .filter((path) => posix.dirname(path) === folder)
            .map(describe),
        };
      },
      readFile: (options: Options) => ({
        data: files.get(existing(options))!.toString(options.encoding ? 'utf8' : 'base64'),
      }),
      deleteFile: (options: Options) => remove(existing(options), false),
      rmdir: (options: Options) => remove(existing(options), options.recursive),
      stat: (options: Options) => describe(existing(options)),
      getUri: (options: Options) => ({ uri: uriOf(resolve(options)) }),
    },
  };
  return plugin;
}

export type Files = ReturnType<typeof filesystem>;
