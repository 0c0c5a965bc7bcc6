// The phone's side of picking photos and files and of sharing, against stand-ins for its pickers.
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import fc from 'fast-check';
import { cacheFolder, wipeDisk } from '../../tests/support/phone/disk';
import { pickPhoto } from './photos';
import { pickFile } from './pickFile';
import { safeFileName } from './safeFileName';
import { shareFile } from './shareFile';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  wipeDisk();
  jest.resetAllMocks();
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
});

function cached(content, name = 'picked') {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

// Its saved file spells out the size and format that were asked for.
function manipulatorOf(firstSize) {
  let size = firstSize;
  const context = {
    release: () => {},
    resize(wanted) {
      size = wanted;
      return context;
    },
    renderAsync: async () => ({
      ...size,
      release: () => {},
      saveAsync: async ({ format }) => ({ uri: cached(`${size.width}×${size.height} ${format}`) }),
    }),
  };
  return context;
}

test.each([
  ['image/heic', { width: 6048, height: 8064 }, '3072×4096 jpeg'],
  ['image/png', { width: 800, height: 600 }, '800×600 png'],
  [undefined, { width: 9000, height: 1 }, '4096×1 png'],
])(
  'a library photo of type %s is encoded again within the limit',
  async (mimeType, size, saved) => {
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: cached('photo', 'original'), mimeType }],
    });
    ImageManipulator.manipulate.mockReturnValue(manipulatorOf(size));
    expect(Buffer.from((await pickPhoto()).bytes).toString()).toBe(saved);
    expect(fs.readdirSync(cacheFolder)).toEqual([]);
  },
);

test('a photo whose file is cut off is refused, and its copy goes', async () => {
  const uri = cached(Uint8Array.of(0xff, 0xd8, 0xff, 0xda, 0, 2, 1, 2, 3));
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri, mimeType: 'image/jpeg' }] });
  expect(await pickPhoto()).toEqual({ refused: expect.stringContaining('ends too early') });
  expect(fs.readdirSync(cacheFolder)).toEqual([]);
});

test('a cancelled pick and denied access give no photo', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhoto()).toEqual({ cancelled: true });
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await pickPhoto()).toEqual({ denied: expect.stringContaining('Settings') });
  expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1);
});

test('a picked file is read in pieces, and its copy goes when it is closed', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: cached('abcd'), name: 'n' }] });
  const file = await pickFile();
  expect(file).toMatchObject({ name: 'n', size: 4 });
  expect(await file.read(3, 2)).toEqual(Uint8Array.of(100));
  expect(await file.read(1, 2)).toEqual(Uint8Array.of(98, 99));
  file.close();
  expect(fs.readdirSync(cacheFolder)).toEqual([]);
});

test.each([
  ['Cat at dusk', 'Cat at dusk.png'],
  ['../../夕焼け: "v2"?', '夕焼け v2.png'],
  [null, 'Drawing.png'],
  ['🎨', 'Drawing.png'],
  ['CON', 'Drawing CON.png'],
])('the title %p is exported as %p', (title, name) => {
  expect(safeFileName(title, 'png')).toBe(name);
});

test('an export that is refused half-way is not shared, and leaves no file', async () => {
  const fill = (append) => {
    append(Uint8Array.of(1));
    return { refused: 'No room' };
  };
  expect(await shareFile({ name: 'a.ora', fill })).toEqual({ refused: 'No room' });
  expect(shareAsync).not.toHaveBeenCalled();
  expect(fs.readdirSync(`${cacheFolder}/exports`)).toEqual([]);
});

test('any title can be shared, and only the last export stays', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), async (title) => {
      const name = safeFileName(title, 'ora');
      const fill = (append) => {
        [1, 2].forEach((byte) => append(Uint8Array.of(byte)));
        return {};
      };
      await shareFile({ name, fill, mimeType: 'image/openraster' });
      expect([...fs.readFileSync(fileURLToPath(shareAsync.mock.lastCall[0]))]).toEqual([1, 2]);
      expect(fs.readdirSync(`${cacheFolder}/exports`)).toEqual([name]);
    }),
    { seed: 5, numRuns: 40 },
  ));
