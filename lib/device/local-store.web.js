import {createStore, promisifyRequest} from 'idb-keyval';

import {writeFailure} from './web/quota';

const DATABASE = 'screen-annotation';
const withStore = createStore(DATABASE, 'kv');

function transact({steps, mode}) {
  return withStore(mode, async (store) => {
    const {transaction} = store;
    let requests;
    try {
      requests = steps.map((step) => step(store));
    } catch (error) {
      transaction.abort();
      throw error;
    }
    // An automatic commit waits for the page, which may be closing.
    transaction.commit?.();
    await new Promise((resolve, reject) => {
      promisifyRequest(transaction).then(resolve, (error) =>
        reject(error ?? requests.find((request) => request.error)?.error),
      );
    });
    return requests.map((request) => request.result);
  }).catch((error) => {
    throw writeFailure(error);
  });
}

let turn = null;

// The calls of one turn share a transaction and run in the order made.
function enqueue(step, {writes}) {
  if (!turn) {
    const batch = {steps: [], mode: 'readonly'};
    batch.results = Promise.resolve().then(() => {
      turn = null;
      return transact(batch);
    });
    turn = batch;
  }
  if (writes) turn.mode = 'readwrite';
  const index = turn.steps.push(step) - 1;
  return turn.results.then((results) => results[index] ?? null);
}

export const LocalStore = {
  get: (key) => enqueue((store) => store.get(key), {writes: false}),
  set: (key, value) =>
    enqueue((store) => store.put(value, key), {writes: true}),
  remove: (key) => enqueue((store) => store.delete(key), {writes: true}),
};

let claim;

export function claimStorage() {
  claim ??= new Promise((resolve) => {
    // Both are missing outside secure contexts, and both may be refused.
    navigator.storage?.persist?.().catch(() => {});
    if (!navigator.locks) resolve();
    navigator.locks
      ?.request(DATABASE, () => {
        resolve();
        // Never settles: the browser frees the lock when the page goes.
        return new Promise(() => {});
      })
      .catch(() => resolve());
  });
  return claim;
}
