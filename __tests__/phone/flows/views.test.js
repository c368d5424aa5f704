// A phone silently drops styles that only a browser knows.
import {
  activate,
  choosePhoto,
  draw,
  exportNow,
  fresh,
  isNative,
  launch,
  main,
  styleOf,
  tap,
} from './app';

function strangers() {
  const known = fresh(
    'react-native/Libraries/Components/View/ReactNativeStyleAttributes',
  ).default;
  return main()
    .UNSAFE_root.findAll(
      (node) => isNative(node) && !node.type.startsWith('RNS'),
    )
    .flatMap((view) => Object.entries(styleOf(view) ?? {}))
    .filter(
      ([name, value]) =>
        !(name in known) ||
        Number.isNaN(value) ||
        /^(calc|var)\(|^[\d.]+(px|r?em|v[hw])$|^fixed$/.test(value),
    );
}

test('every screen uses only styles that React Native has', async () => {
  await launch();
  for (const name of ['Settings', 'Exports', 'Canvas']) {
    await tap(name);
    expect(strangers()).toEqual([]);
  }
  await choosePhoto();
  await activate();
  await exportNow();
  await tap('Open toolkit', 'Text');
  await draw([40, 200]);
  for (const name of [
    'Text color',
    'Done',
    'Custom color',
    'Guide',
    'Close',
    'Mini',
    'Slides',
    'Backdrop',
  ]) {
    await tap(name);
    expect(strangers()).toEqual([]);
  }
});
