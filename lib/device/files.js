import {exists, writeFile as write} from '@dr.pogodin/react-native-fs';

import {pathOf, removePath, uriOf, writeWhole} from './phone/disk';
import {forgetStill} from './phone/stills';

const BYTES_PER_BASE64_DIGIT = 3 / 4;

export async function writeFile(file, data) {
  await writeWhole(
    file,
    (path) => write(path, data, 'base64'),
    data.length * BYTES_PER_BASE64_DIGIT,
  );
  await forgetStill(pathOf(file));
}

export async function removeFile(file) {
  await removePath(pathOf(file));
  await forgetStill(pathOf(file));
}

export async function openFile(file) {
  const path = pathOf(file);
  return (await exists(path)) ? {uri: uriOf(path), close() {}} : null;
}
