// A stored draft joined to an engine, for the editor, sync, publishing and import alike.
import { createEngine } from '../engine';
import { getGraphics } from '../utils/graphics';
import { isPenDown } from '../utils/penActivity';
import { openDraft } from './drafts';
import { tileIdsOf } from './drafts/format';

const tileMapsOf = (record) =>
  record ? [...record.artwork.layers.map(({ tiles }) => tiles), record.composite ?? {}] : [];

// `engineOptions` may set `budgetBytes` and `onSpillError`.
export async function openWorkspace(scope, draftId, engineOptions) {
  const session = await openDraft(scope, draftId);
  const engine = createEngine({ ...engineOptions, graphics: getGraphics(), tileFiles: session });
  const { tiles, previews } = engine;
  let savedMaps = [];

  function retainSaved() {
    const earlier = savedMaps;
    savedMaps = tileMapsOf(session.record);
    savedMaps.forEach(tiles.retain);
    earlier.forEach(tiles.release);
  }

  const sweep = () => session.sweep(tiles.liveIds());

  // Previews give way to a pen that goes down, and to a tile that cannot be read.
  // The pixels are stored all the same.
  async function store({ artwork, ...fields }, options) {
    const composite = await previews.composite(artwork, isPenDown).catch(() => ({}));
    return tiles.holding([composite], async () => {
      const thumbnail = await previews.thumbnail(artwork, isPenDown).catch(() => undefined);
      await tiles.persist(tileIdsOf({ artwork, composite }));
      const { title, challenge } = session.record ?? {};
      const record = { title, challenge, ...fields, artwork, composite, thumbnail };
      const outcome = await session.commit(record, options);
      retainSaved();
      return { ...outcome, owesThumbnail: thumbnail === null };
    });
  }

  retainSaved();
  if (session.record) previews.adoptComposite(session.record.artwork, savedMaps.at(-1));

  return {
    engine,
    sweep,
    get id() {
      return session.id;
    },
    get record() {
      return session.record;
    },

    // Keeps the title and challenge unless they are given. `options` go to the session's commit.
    async save(fields, options) {
      const outcome = await tiles.holding(tileMapsOf(fields), () => store(fields, options));
      // The save is whole by now, and what is not swept goes next time.
      await sweep().catch(() => {});
      return outcome;
    },

    // Turns the saved raw tiles into PNGs, which are far smaller but slow to make.
    async compress(shouldStop) {
      const raw = new Set(session.rawTileIds());
      await tiles.holding(savedMaps, async () => {
        for (const id of session.record ? new Set(tileIdsOf(session.record)) : []) {
          if (shouldStop()) return;
          if (raw.has(id)) await tiles.encoded(id);
        }
      });
    },

    async close() {
      try {
        await session.close();
      } finally {
        engine.dispose();
      }
    },
  };
}

// Opens a draft for one piece of work, beside whatever the Editor has open.
export async function withWorkspace(scope, draftId, work) {
  const workspace = await openWorkspace(scope, draftId);
  try {
    return await work(workspace);
  } finally {
    await workspace.close();
  }
}
