// Draft storage on real IndexedDB, from two real tabs.
const { eventually } = require('../support/eventually');
const { openApp } = require('../support/browser');
const { loadModules } = require('./support/loadModules');

async function equip(page) {
  await loadModules(page, { drafts: 'src/storage/drafts', files: 'src/storage/files' });
  await page.evaluate(() => {
    const { drafts } = window.modules;
    const switches = { visible: true, locked: false, alphaLock: false, clipped: false };
    const layer = { ...switches, isReference: false, includeInExport: false, opacity: 100 };

    window.begin = async (id) => {
      window.session = await drafts.openDraft('test', id);
    };
    window.paint = async (key, value) => {
      const { session } = window;
      const tiles = { ...session.record?.artwork.layers[0].tiles, [key]: session.newTileId() };
      await session.writeTile(tiles[key], 'raw', Uint8Array.of(0, value, 0).subarray(1, 2));
      const layers = [{ ...layer, id: 'one', name: 'One', blendMode: 'normal', tiles }];
      const saved = await session.commit({
        artwork: { width: 512, height: 512, paper: null, layers },
      });
      await session.sweep(new Set(Object.values(tiles)));
      return { ...saved, id: session.id };
    };
    window.read = async (id) => {
      const session = await drafts.openDraft('test', id);
      const picture = {};
      for (const [key, tileId] of Object.entries(session.record.artwork.layers[0].tiles)) {
        [picture[key]] = (await session.readTile(tileId)).bytes;
      }
      await session.close();
      return picture;
    };
  });
  return page;
}

async function openTwoTabs() {
  const first = await equip(await openApp({ guest: false }));
  await first.evaluate(async () => {
    await window.begin('a');
    await window.paint('0,0', 1);
    await window.session.close();
    await window.begin('a');
  });
  const second = await first.context().newPage();
  await second.goto(`${new URL(first.url()).origin}/health`);
  await (await equip(second)).evaluate(() => window.begin('a'));
  return [first, second];
}

test('two tabs that save at once both keep their work', async () => {
  const tabs = await openTwoTabs();
  const saves = await Promise.all(
    tabs.map((tab, index) => tab.evaluate((value) => window.paint('1,0', value), 10 + index)),
  );
  expect(saves.map(({ forked }) => forked).sort()).toEqual([false, true]);
  for (const [index, { id }] of saves.entries()) {
    const picture = await tabs[0].evaluate((draftId) => window.read(draftId), id);
    expect(picture).toEqual({ '0,0': 1, '1,0': 10 + index });
  }
});

test("a tab's tiles are kept from a deletion until that tab goes", async () => {
  const [first, second] = await openTwoTabs();
  const tidyAndList = () =>
    first.evaluate(async () => {
      await window.modules.drafts.listDrafts('test');
      return window.modules.files.listFiles('drafts/test/a/raw');
    });
  await first.evaluate(async () => {
    await window.session.close();
    await window.modules.drafts.deleteDraft('test', 'a');
  });
  expect(await tidyAndList()).toHaveLength(1);
  await second.reload();
  await eventually(async () => expect(await tidyAndList()).toEqual([]));
});

test('a listing gives each file and folder once, however many there are', async () => {
  const page = await equip(await openApp({ guest: false }));
  const plain = Array.from({ length: 230 }, (_, index) => `f${index}`);
  const paths = [...plain, ...plain.map((name) => `big/${name}`), 'big-1', 'big.2', 'big0', 'z/z'];
  const names = await page.evaluate(async (all) => {
    const { listFiles, writeFile } = window.modules.files;
    const siblings = ['top-other/x', 'top0'];
    const inside = all.map((path) => `top/${path}`);
    await Promise.all([...inside, ...siblings].map((path) => writeFile(path, '')));
    return listFiles('top');
  }, paths);
  expect(names.sort()).toEqual([...plain, 'big', 'big-1', 'big.2', 'big0', 'z'].sort());
});
