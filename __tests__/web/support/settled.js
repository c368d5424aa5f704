// The app's driver, whose wait for frames is sent to the page as text: the
// page lacks the helpers that Babel compiles into an async function.
import {drive as driveApp, setUpApp as setUp} from './app';

export {line, near, picture} from './app';

const TWO_FRAMES =
  'new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)))';

function settling(app) {
  const frames = () => app.page.evaluate(TWO_FRAMES);
  async function drag([first, ...rest]) {
    await app.touch('touchStart', first);
    for (const point of rest) await app.touch('touchMove', point);
    await app.touch('touchEnd');
    await frames();
  }
  return {...app, frames, drag};
}

export const drive = async (...values) => settling(await driveApp(...values));

export function setUpApp() {
  const open = setUp();
  return async (options) => settling(await open(options));
}
