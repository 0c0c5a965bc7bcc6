// Documents are saved all or nothing, under any name.
import fs from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { breakDisk, documentFolder, mendDisk, wipeDisk } from '../../tests/support/phone/disk';
import { readDocument, removeDocument, writeDocument } from './documents';
import { listFiles } from './files';

beforeEach(wipeDisk);

test('the last write wins and leaves one file, until the document is removed', async () => {
  await Promise.all([1, 2, 3].map((count) => writeDocument('settings/tools', { count })));
  expect(await readDocument('settings/tools')).toEqual({ count: 3 });
  expect(await listFiles('settings/tools')).toHaveLength(1);
  await removeDocument('settings');
  expect(await readDocument('settings/tools')).toBeNull();
});

test.each(['killed', 'full'])('when %s at any write, a whole value is read', async (how) => {
  const found = new Set();
  for (let after = 0; after < 6; after++) {
    await writeDocument('queue', 'old');
    breakDisk({ after, how });
    const acknowledged = await writeDocument('queue', 'new').then(
      () => ['new'],
      () => ['old', 'new'],
    );
    mendDisk();
    found.add(await readDocument('queue'));
    expect(acknowledged).toContain(await readDocument('queue'));
  }
  expect([...found]).toEqual(['old', 'new']);
});

test('a damaged copy is passed over, and one from a newer app is refused', async () => {
  await writeDocument('queue', 'whole');
  fs.writeFileSync(path.join(documentFolder, 'queue/2'), '{"format":1,"val');
  expect(await readDocument('queue')).toBe('whole');
  fs.writeFileSync(path.join(documentFolder, 'queue/3'), '{"format":2}');
  await expect(readDocument('queue')).rejects.toThrow('newer version');
});

test('any name stays one name inside its folder', () => {
  const awkward = fc.constantFrom('..', '.', 'a?tag=#猫', '%2e%2e', '~002e', 'a\\b');
  const any = fc.string({ unit: 'grapheme', minLength: 1 }).filter((name) => !name.includes('/'));
  return fc.assert(
    fc.asyncProperty(fc.oneof(awkward, any), async (name) => {
      wipeDisk();
      await writeDocument(`cache/${name}`, name);
      expect(await listFiles('cache')).toEqual([name]);
      expect(await readDocument(`cache/${name}`)).toBe(name);
    }),
    { seed: 3, numRuns: 60 },
  );
});
