// The picture cache keeps to its budget, and to its account.
import * as files from './files';
import { MEDIA_BUDGET_BYTES, mediaFileUri, readMediaFile, writeMediaFile } from './mediaFiles';

test('the picture that was used longest ago makes room', async () => {
  const third = new Uint8Array(Math.floor(MEDIA_BUDGET_BYTES / 3));
  for (const key of ['a', 'b', 'c']) await writeMediaFile('full', key, third);
  await mediaFileUri('full', 'a');
  await writeMediaFile('full', 'd', third);
  const kept = await Promise.all([...'abcd'].map((key) => mediaFileUri('full', key)));
  expect(kept.map(Boolean)).toEqual([true, false, true, true]);
  expect(await files.listFiles('media/full')).toHaveLength(3);
});

test('a picture outlasts a restart, for its own account only', async () => {
  await writeMediaFile('one', 'key.1', Uint8Array.of(7));
  expect(await readMediaFile('other', 'key.1')).toBeNull();
  jest.resetModules();
  jest.doMock('./files', () => files);
  expect(await require('./mediaFiles').readMediaFile('one', 'key.1')).toEqual(Uint8Array.of(7));
});
