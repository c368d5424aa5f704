import {imageMeta} from 'image-meta';

import {
  discardPicked,
  pickImages,
  readStart,
  storeImage,
} from '../../../lib/device/images';
import {storedFile, storedNames, temporaryFiles} from '../fakes/disk';
import {jpegBytes, pngBytes} from '../fakes/image-bytes';
import {UPRIGHT} from '../fakes/nitro-image';
import {phone} from '../fakes/phone';

const small = pngBytes({width: 30, height: 20});

async function pickOne(bytes) {
  phone.picks = [{name: 'one', bytes}];
  const [picked] = await pickImages({from: 'files'});
  return picked;
}

async function store(picked, shrink = (size) => size) {
  const size = imageMeta(await readStart(picked, 2 ** 20));
  return storeImage(picked, {stem: 'images/a', type: size.type, size, shrink});
}

describe.each(['files', 'photos'])('from %s', (from) => {
  test('cancelling gives an empty list', async () => {
    expect(await pickImages({from, multiple: true})).toEqual([]);
  });

  test('images keep their names, and one bad file spoils only itself', async () => {
    phone.picks = [
      {name: 'Slide 2 æ.png', bytes: small},
      {name: 'cloud.png', bytes: small, unfetchable: true},
      {name: 'empty.png', bytes: Buffer.alloc(0)},
    ];
    const list = await pickImages({from, multiple: true});
    const [good, bad, empty] = list;
    expect(good).toMatchObject({name: 'Slide 2 æ.png', size: small.length});
    expect(await readStart(good, 3)).toEqual(Uint8Array.of(0x89, 0x50, 0x4e));
    await expect(readStart(bad, 3)).rejects.toThrow();
    expect(await readStart(empty, 3)).toHaveLength(0);
    await Promise.all(list.map(discardPicked));
    expect(temporaryFiles()).toEqual([]);
  });

  test('no room for the copy is reported as a full disk', async () => {
    phone.isDiskFull = true;
    phone.picks = [{name: 'a.png', bytes: small}];
    await expect(
      pickImages({from}).then(([picked]) => readStart(picked, 3)),
    ).rejects.toMatchObject({code: 'storageFull'});
  });
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a 48 MP photo with orientation %i is stored upright and shrunk',
  async (orientation) => {
    const [width, height] = orientation > 4 ? [6000, 8000] : [8000, 6000];
    const picked = await pickOne(jpegBytes({width, height, orientation}));
    const shrink = jest.fn(() => ({width: 4000, height: 3000}));
    const stored = await store(picked, shrink);
    expect(shrink).toHaveBeenCalledWith({width: 8000, height: 6000});
    expect(stored).toEqual({file: 'images/a.jpg', width: 4000, height: 3000});
    expect(storedFile(stored.file).content.corners).toBe(UPRIGHT);
    expect(phone.liveImages).toBe(0);
  },
);

test('a long screenshot keeps every pixel, as a PNG', async () => {
  const size = {width: 1170, height: 12000};
  const {file} = await store(await pickOne(pngBytes(size)));
  expect(imageMeta(storedFile(file).bytes)).toEqual({...size, type: 'png'});
});

test.each([
  ['undecodable', {undecodableTypes: ['png']}],
  ['storageFull', {isDiskFull: true}],
])('storing rejects with %s and keeps nothing', async (code, situation) => {
  const picked = await pickOne(small);
  Object.assign(phone, situation);
  await expect(store(picked)).rejects.toMatchObject({code});
  expect(storedNames()).toEqual([]);
  expect(phone.liveImages).toBe(0);
});

test('headers are read without TextDecoder, which Hermes lacks', () => {
  const {TextDecoder} = global;
  delete global.TextDecoder;
  try {
    jest.isolateModules(() => {
      expect(jest.requireActual('image-meta').imageMeta(small).width).toBe(30);
    });
  } finally {
    global.TextDecoder = TextDecoder;
  }
});
