import {createStore} from 'zustand';

import {DEFAULT_SETTINGS, MAIN} from '../canvas/defaults';
import {EMPTY} from '../canvas/list';
import {shared} from '../device/displays';

export const store = shared('store', () =>
  createStore(() => ({
    // Saved. `sheets` holds only those in use.
    settings: DEFAULT_SETTINGS,
    displays: [],
    canvases: {},
    toolkits: {},
    sheets: {},
    exports: EMPTY,
    // Not saved.
    status: {phase: 'loading', notSaved: false},
    selectedId: MAIN,
    screens: {},
    sessions: {},
  })),
);

/** Changes one entry of a part of the state that is keyed by id. */
export const update = (part, id, change) =>
  store.setState((state) => {
    const before = state[part][id];
    const after =
      typeof change === 'function' ? change(before) : {...before, ...change};
    return after === before ? state : {[part]: {...state[part], [id]: after}};
  });

export const setStatus = (patch) =>
  store.setState(({status}) => ({status: {...status, ...patch}}));
