import {openFile, removeFile, writeFile} from '../../../lib/device/files';
import {documents, moveContainer, storedFile, storedNames} from '../fakes/disk';
import {phone} from '../fakes/phone';
import {restartApp} from '../fakes/user';

const FILE = 'exports/a.png';
const write = (text) => writeFile(FILE, Buffer.from(text).toString('base64'));
const contents = () => storedFile(FILE).bytes.toString();

test('a write replaces the file, in a folder that is not backed up', async () => {
  await write('one');
  await write('two');
  expect(contents()).toBe('two');
  expect(storedNames()).toEqual([FILE]);
  expect(phone.notBackedUp).toContain(`${documents()}/exports`);
});

test('a full disk says so and leaves the old file alone', async () => {
  await write('one');
  phone.isDiskFull = true;
  await expect(write('two')).rejects.toMatchObject({code: 'storageFull'});
  expect(contents()).toBe('one');
  expect(storedNames()).toEqual([FILE]);
});

test('a disk too full for the folder says so', async () => {
  phone.isDiskFull = true;
  await expect(write('one')).rejects.toMatchObject({code: 'storageFull'});
});

test('another failure is not called a full disk', async () => {
  phone.isDiskBroken = true;
  await expect(write('one')).rejects.toMatchObject({
    code: expect.stringMatching(/^(ENOENT|RNFS)$/),
  });
  expect(storedNames()).toEqual([]);
});

test('a removed file opens as null and can be removed again', async () => {
  await write('one');
  await removeFile(FILE);
  await removeFile(FILE);
  expect(await openFile(FILE)).toBeNull();
});

test('a file is found after the documents folder has moved', async () => {
  await write('one');
  moveContainer();
  restartApp();
  const restarted = jest.requireActual('../../../lib/device/files');
  const {uri} = await restarted.openFile(FILE);
  expect(uri).toMatch(
    /^file:\/\/\/data\/moved%20\d+\/Documents\/exports\/a.png$/,
  );
});
