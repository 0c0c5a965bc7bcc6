// What leaves the device when a draft is published, judged by the pixels that another user gets.
import fc from 'fast-check';
import { newArtist } from '../../../tests/support/community';
import { readPixels } from '../../../tests/support/pixels';
import { withWorkspace } from '../../storage/workspace';
import { unpackBitmap } from '../../sync/layerBitmap';
import { enterChallenge } from './entering';
import { previewBaseLayers } from './finishBase';
import { newPublication, previewDraft, publishDraft } from './publishing';
import { setUpCommunity } from './testing/community';
import { CANVAS_SIDE, storePaintedDraft } from './testing/paintedDraft';

const community = setUpCommunity();

const FIELDS = { title: 'Study', tags: [], visibility: 'public', challengeId: null };
const WATCH = { onProgress() {}, isWanted: () => true };
const COLOURS = ['#0000ff', '#ff0000', '#00ff00', '#ffff00', '#ff00ff', '#00ffff'];
const [BLUE, RED, GREEN, YELLOW, MAGENTA, CYAN] = COLOURS;

const bytesOf = (uri) => Buffer.from(uri.split(',')[1], 'base64');

/** Which of the test colours the images hold, even under full transparency or lossy coding. */
async function coloursIn(...images) {
  const found = new Set();
  for (const image of images) {
    const { data } = await readPixels(Buffer.from(image));
    for (let at = 0; at < data.length; at += 4) {
      const channels = [data[at], data[at + 1], data[at + 2]];
      if (channels.some((level) => level > 24 && level < 231)) continue;
      found.add(`#${channels.map((level) => (level > 127 ? 'ff' : '00')).join('')}`);
    }
  }
  return COLOURS.filter((colour) => found.has(colour));
}

async function publishLayers(layers) {
  const [owner, other] = await Promise.all([1, 2].map(() => newArtist(community.server)));
  const store = await community.signInAs(owner);
  const draftId = await storePaintedDraft(owner.id, layers);
  const preview = await store.dispatch(previewDraft(draftId));
  const publication = newPublication(draftId, preview.artwork);
  const publish = (fields, watch = WATCH) =>
    store.dispatch(publishDraft(publication, { ...FIELDS, ...fields }, watch));
  return { owner, other, store, draftId, preview, publish };
}

async function whatOthersGet({ owner, other }, drawing) {
  const challenge = await owner.startChallenge({ type: 'finish', baseDrawingId: drawing.id });
  const { base } = await other.call('post', `/challenges/${challenge.id}/enter`);
  const tiles = [];
  for (const { bitmapKey } of base.layers.filter((layer) => layer.bitmapKey)) {
    await unpackBitmap(new Uint8Array(await other.download(bitmapKey)), (png) => tiles.push(png));
  }
  return {
    challenge,
    image: await coloursIn(await other.download(drawing.imageKey)),
    thumbnail: await coloursIn(await other.download(drawing.thumbKey)),
    base: await coloursIn(...tiles),
    names: base.layers.map(({ name }) => name),
  };
}

test('references, hidden layers and paint past the edge reach no one', async () => {
  const scene = await publishLayers([
    { name: 'Selfie', isReference: true, opacity: 100, patches: { '1,0': RED } },
    { name: 'On the selfie', clipped: true, patches: { '1,0': YELLOW } },
    { name: 'Ink', patches: { '0,0': BLUE, '-1,0': MAGENTA, '2,1': [MAGENTA, CANVAS_SIDE - 512] } },
    { name: 'Hidden', visible: false, patches: { '0,1': GREEN } },
    { name: 'Faded out', opacity: 0, patches: { '1,1': CYAN } },
  ]);
  expect(await coloursIn(bytesOf(scene.preview.uri))).toEqual([BLUE]);
  expect(await whatOthersGet(scene, await scene.publish())).toMatchObject({
    image: [BLUE],
    thumbnail: [BLUE],
    base: [BLUE],
    names: ['Ink'],
  });
});

test('a reference that was toggled in is in the picture, and still not in the base', async () => {
  const scene = await publishLayers([
    { isReference: true, includeInExport: true, patches: { '1,1': RED } },
    { patches: { '0,0': BLUE } },
  ]);
  expect(scene.preview.showsReference).toBe(true);
  const got = await whatOthersGet(scene, await scene.publish());
  expect(got).toMatchObject({ image: [BLUE, RED], base: [BLUE] });
});

test('whatever the layer settings, the preview is the picture and the base has no secret', async () => {
  const flags = ['visible', 'isReference', 'includeInExport', 'clipped'];
  const settings = fc.record(Object.fromEntries(flags.map((flag) => [flag, fc.boolean()])));
  const places = ['0,0', '1,0', '0,1', '1,1'];
  const stacks = fc.array(settings, { minLength: 2, maxLength: places.length });
  const property = fc.asyncProperty(stacks, async (stack) => {
    const layers = stack.map((layer, n) => ({
      ...layer,
      patches: { [places[n]]: COLOURS[n], '2,2': COLOURS[n] },
    }));
    const scene = await publishLayers(layers);
    const drawing = await scene.publish();
    const [previewed, published] = await Promise.all(
      [bytesOf(scene.preview.uri), await scene.other.download(drawing.imageKey)].map(readPixels),
    );
    expect(previewed.data.equals(published.data)).toBe(true);

    const got = await whatOthersGet(scene, drawing);
    stack.forEach(({ visible, isReference, includeInExport }, n) => {
      if (!visible || isReference) expect(got.base).not.toContain(COLOURS[n]);
      if (!visible || (isReference && !includeInExport))
        expect(got.image).not.toContain(COLOURS[n]);
    });
  });
  await fc.assert(property, { seed: 3, numRuns: 6 });
});

test('the creator sees a covered layer before sharing it, and an entrant gets them all', async () => {
  const scene = await publishLayers([
    { name: 'Under', patches: { '0,0': GREEN } },
    { name: 'Over', blendMode: 'multiply', opacity: 60, patches: { '0,0': BLUE } },
  ]);
  const drawing = await scene.publish();
  const previews = await scene.store.dispatch(previewBaseLayers(drawing.id));
  expect(previews.map(({ name }) => name)).toEqual(['Over', 'Under']);
  expect(await coloursIn(bytesOf(previews[1].uri))).toEqual([GREEN]);

  const { challenge } = await whatOthersGet(scene, drawing);
  const store = await community.signInAs(scene.other);
  const { draftId } = await store.dispatch(enterChallenge(challenge.id));
  const entry = await store.dispatch(previewDraft(draftId));
  expect(entry.challenge.id).toBe(challenge.id);
  expect(entry.artwork.layers[1]).toMatchObject({ blendMode: 'multiply', opacity: 60 });
  expect(entry.uri).toBe(scene.preview.uri);
});

test('a base that has no layers is entered from its picture', async () => {
  const [owner, entrant] = await Promise.all([1, 2].map(() => newArtist(community.server)));
  const { id } = await owner.publish({ colour: RED });
  const challenge = await owner.startChallenge({ type: 'finish', baseDrawingId: id });
  const store = await community.signInAs(entrant);
  const { draftId } = await store.dispatch(enterChallenge(challenge.id));
  const entry = await store.dispatch(previewDraft(draftId));
  expect(await coloursIn(bytesOf(entry.uri))).toEqual([RED]);
});

test('nothing is published after the draft has changed, or the artist has left', async () => {
  const { owner, draftId, publish } = await publishLayers([{ patches: { '0,0': BLUE } }]);
  let checks = 0;
  await expect(publish({}, { ...WATCH, isWanted: () => ++checks < 2 })).rejects.toThrow(
    'cancelled',
  );

  await withWorkspace(owner.id, draftId, ({ record, save }) =>
    save({ ...record, artwork: { ...record.artwork, paper: '#000000' } }),
  );
  await expect(publish()).rejects.toThrow('changed since the preview');
  expect((await owner.get(`/users/${owner.id}/drawings`)).items).toEqual([]);
});

test('a second try makes no second drawing, and its visibility counts', async () => {
  const { owner, other, publish } = await publishLayers([{ patches: { '0,0': BLUE } }]);
  const { id } = await publish();
  await publish({ visibility: 'private' });
  expect((await owner.get(`/users/${owner.id}/drawings`)).items).toMatchObject([{ id }]);
  expect(await other.statusOf(`/drawings/${id}`)).toBe(404);
});
