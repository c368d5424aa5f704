// Reads {width, height, items} on standard input and prints the keys and values
// that the app saves for a main canvas holding those items.
const fs = require('node:fs');
const Module = require('node:module');
const path = require('node:path');

const {transformFileSync} = require('@babel/core');

const LIB = path.join(__dirname, '..', 'lib') + path.sep;

// lib/ is written for bundlers: ES modules, imported without extensions.
/* eslint-disable no-underscore-dangle */
const loadPlain = Module._extensions['.js'];
Module._extensions['.js'] = (loading, file) =>
  file.startsWith(LIB)
    ? loading._compile(
        transformFileSync(file, {cwd: path.dirname(LIB)}).code,
        file,
      )
    : loadPlain(loading, file);
/* eslint-enable no-underscore-dangle */

const {createArchive} = require('../lib/canvas/archive');
const {
  DEFAULT_SETTINGS,
  DEFAULT_TOOLKIT,
  MAIN,
  newCanvas,
} = require('../lib/canvas/defaults');
const {sheetOf} = require('../lib/canvas/history');
const {EMPTY, append} = require('../lib/canvas/list');
const {packPoints} = require('../lib/canvas/points');
const {recordsOf} = require('../lib/canvas/records');
const {laidOut} = require('../lib/canvas/text-layout');

/** Adds what the app works out while drawing. Text breaks at newlines only. */
function stored(item) {
  if (item.points) return {...item, points: packPoints(item.points)};
  if (item.tool === 'arrow')
    return {head: Math.max(10, 3 * item.size), ...item};
  if (item.tool !== 'text') return item;
  const {fontSize: size = item.size, ...rest} = item;
  return laidOut({...rest, size, font: item.font.toLowerCase()}, null, 1);
}

async function seed({width, height, items}) {
  const values = new Map();
  const canvas = newCanvas({width, height});
  const archive = createArchive({
    get: (key) => values.get(key) ?? null,
    set: (key, value) => values.set(key, value),
    remove: (key) => values.delete(key),
  });
  await archive.save(
    recordsOf({
      settings: DEFAULT_SETTINGS,
      displays: [],
      canvases: {[MAIN]: canvas},
      toolkits: {[MAIN]: DEFAULT_TOOLKIT},
      sheets: {[canvas.slideId]: sheetOf(append(EMPTY, items.map(stored)))},
      exports: EMPTY,
    }),
  );
  process.stdout.write(JSON.stringify(Object.fromEntries(values)));
}

seed(JSON.parse(fs.readFileSync(0, 'utf8')));
