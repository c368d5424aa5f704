/* global __webpack_modules__ */
/* eslint-disable camelcase, no-underscore-dangle -- the bundlers' own names */
// Mounts the one page of a build. Next's own client, with its router, would add
// a tenth to the start-up time.
import {createRoot} from 'react-dom/client';

// Webpack keeps the set-up code of each module that has run, about 0.4 MB.
function forgetSetUp() {
  for (const id of Object.keys(require.cache)) delete __webpack_modules__[id];
  window.webpackChunk_N_E.length = 0;
}

// Each page's script reports here.
window.__NEXT_P = {
  push([route, load]) {
    if (route !== '/') return;
    const Page = load().default;
    createRoot(document.getElementById('__next')).render(<Page />);
    // Webpack lists this script only once it has run.
    queueMicrotask(forgetSetUp);
  },
};
