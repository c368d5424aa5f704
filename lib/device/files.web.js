import {readBlob} from './web/blobs';

export {removeBlob as removeFile, writeBlob as writeFile} from './web/blobs';

export async function openFile(file) {
  const blob = await readBlob(file);
  if (!blob) return null;
  const uri = URL.createObjectURL(blob);
  return {uri, close: () => URL.revokeObjectURL(uri)};
}
