import {createStore, del, get, set} from 'idb-keyval';

import {writeFailure} from './quota';

// A database of their own, so that a large write never holds up a record.
const store = createStore('screen-annotation-files', 'files');

/** Resolves to a Blob, or `undefined` when the file is missing. */
export const readBlob = (file) => get(file, store);

export const writeBlob = (file, blob) =>
  set(file, blob, store).catch((error) => {
    throw writeFailure(error);
  });

export const removeBlob = (file) => del(file, store);
