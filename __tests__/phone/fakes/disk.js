import {isIos, nativeError, phone} from './phone';

export const documents = () => `${phone.container}/Documents`;
export const caches = () => `${phone.container}/Caches`;
export const baseName = (path) => path.split('/').at(-1);
export const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));
export const toUri = (path) => `file://${encodeURI(path)}`;
export const toPath = (uri) => decodeURIComponent(uri.replace('file://', ''));

export const filesUnder = (folder) =>
  [...phone.files.keys()].filter((path) => path.startsWith(`${folder}/`));

/** The `{bytes, content}` of a file that the app keeps, by its relative name. */
export const storedFile = (file) => phone.files.get(`${documents()}/${file}`);

export const storedNames = () =>
  filesUnder(documents()).map((path) => path.slice(documents().length + 1));

export const temporaryFiles = () => filesUnder(caches());

export const canWrite = () => !phone.isDiskFull && !phone.isDiskBroken;

export function addFolder(path) {
  for (let at = path; at; at = parentOf(at)) phone.folders.add(at);
}

export function putFile(path, file) {
  addFolder(parentOf(path));
  phone.files.set(path, file);
}

/** Writes as the file system module does, leaving a stub behind on Android. */
export function writeOrFail(path, file) {
  if (!phone.folders.has(parentOf(path))) throw nativeError('ENOENT');
  if (canWrite()) {
    phone.files.set(path, file);
    return;
  }
  if (isIos()) throw nativeError('ENOENT', 'ENOENT: no such file or directory');
  phone.files.set(path, {bytes: Buffer.alloc(0)});
  throw nativeError(
    'RNFS',
    phone.isDiskFull
      ? 'write failed: ENOSPC (No space left on device)'
      : 'write failed: EIO (I/O error)',
  );
}

/** What an iOS update does. Restart the app afterwards. */
export function moveContainer() {
  const from = phone.container;
  phone.container = `/data/moved ${phone.serial++}`;
  const moved = (path) => path.replace(from, phone.container);
  phone.files = new Map(
    [...phone.files].map(([path, file]) => [moved(path), file]),
  );
  phone.folders = new Set([...phone.folders].map(moved));
}
