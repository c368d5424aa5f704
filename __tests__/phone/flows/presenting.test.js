import {toPath} from '../fakes/disk';
import {connectDisplay, disconnectDisplay} from '../fakes/native-modules';
import {phone} from '../fakes/phone';
import {wait} from '../fakes/user';
import {
  activate,
  exportNow,
  happen,
  key,
  launch,
  openCanvas,
  paths,
  photo,
  pictures,
  says,
  scribble,
  showAudience,
  tap,
} from './app';

const PROJECTOR = {key: '7', name: 'Projector', width: 1920, height: 1080};

test('a clicker steps through slides, and a mirroring audience follows', async () => {
  await openCanvas();
  await happen(() => connectDisplay(PROJECTOR));
  const audience = await showAudience(PROJECTOR.key);
  await tap('Mirror this device');
  phone.picks = ['10.jpg', '2.jpg', '1.jpg'].map(photo);
  await tap('Add slides');
  await wait(500);
  const seen = () => {
    const [{props}] = pictures(audience);
    return phone.files.get(toPath(props.source.uri)).content.origin;
  };
  expect([says('1 / 3'), seen()]).toEqual([true, '1.jpg']);
  await scribble(400);
  const ink = paths();
  expect(paths(audience)).toEqual(ink);

  await key('PageDown');
  expect([seen(), paths(audience)]).toEqual(['2.jpg', []]);
  await key('ArrowRight');
  expect([says('3 / 3'), seen()]).toEqual([true, '10.jpg']);
  await key('PageUp');
  await key('PageUp');
  expect([seen(), paths(audience)]).toEqual(['1.jpg', ink]);
  expect(audience.queryAllByRole('button')).toEqual([]);
});

test('a display has its ink back when it returns under another key', async () => {
  await launch();
  await happen(() => connectDisplay(PROJECTOR));
  await tap('Projector');
  await activate();
  await scribble(420);
  const ink = paths();
  expect(await exportNow()).toMatchObject({width: 1920, height: 1080});
  await happen(() => disconnectDisplay(PROJECTOR.key));
  await happen(() =>
    connectDisplay({...PROJECTOR, key: '8', width: 1280, height: 720}),
  );
  expect(paths(await showAudience('8'))).toEqual(ink);
});
