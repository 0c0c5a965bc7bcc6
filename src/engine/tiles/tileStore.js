// Immutable tiles by id: counted by reference, and spilled to files beyond a memory budget.
import { whenPenIsUp } from '../../utils/penActivity';
import { breathe } from '../pacing';
import { TILE_BYTES } from './grid';
import { createPixelPool } from './pixelPool';

// Enough for a stroke, even when the budget is full.
const SPARE_TILES_OVER_BUDGET = 32;

export function createTileStore({ codec, files, budgetBytes }) {
  const capacity = budgetBytes / TILE_BYTES;
  const resident = new Map(); // least recently used first
  const unwritten = new Set();
  const uses = new Map();
  const unclaimed = new Set(); // new tiles live on until they have been retained once
  const claimers = new WeakSet(); // holders that have been retained before
  const holders = new Map();
  const writes = new Map();
  const pool = createPixelPool();
  let spilling = null;

  const trimPool = () => pool.keepAtMost(capacity + SPARE_TILES_OVER_BUDGET - resident.size);

  function evict(id) {
    const pixels = resident.get(id);
    resident.delete(id);
    if (pixels && !writes.has(id)) pool.retire(pixels);
    trimPool();
  }

  // The bytes are good until the next stroke begins. Those from `load` are good until `giveBack`.
  function peek(id) {
    const pixels = resident.get(id);
    if (pixels) {
      resident.delete(id);
      resident.set(id, pixels);
    }
    return pixels;
  }

  // Takes the bytes over, and may reuse them once the tile has gone.
  function add(pixels) {
    const id = files.newTileId();
    resident.set(id, pixels);
    unwritten.add(id);
    unclaimed.add(id);
    return id;
  }

  // A pass over a whole drawing must not push out the tiles under the brush, so it gets spare room only.
  async function load(id, { forPainting = false } = {}) {
    if (resident.has(id)) return pool.lend(forPainting ? peek(id) : resident.get(id));
    const pixels = codec.decode(await files.readTile(id));
    if (forPainting || resident.size < capacity) resident.set(id, pixels);
    trimPool();
    return pool.lend(pixels);
  }

  function forget(id) {
    uses.delete(id);
    if (unclaimed.has(id)) return;
    evict(id);
    unwritten.delete(id);
  }

  // `holder` is an unchanging list or map of ids. Undo steps share most maps, so those count once.
  function hold(holder) {
    const count = holders.get(holder) ?? 0;
    holders.set(holder, count + 1);
    if (count === 0) for (const id of Object.values(holder)) uses.set(id, (uses.get(id) ?? 0) + 1);
  }

  function retain(holder) {
    hold(holder);
    if (claimers.has(holder)) return;
    claimers.add(holder);
    for (const id of Object.values(holder)) unclaimed.delete(id);
  }

  function release(holder) {
    const count = holders.get(holder);
    if (count > 1) return void holders.set(holder, count - 1);
    holders.delete(holder);
    for (const id of Object.values(holder)) {
      const left = uses.get(id) - 1;
      if (left > 0) uses.set(id, left);
      else forget(id);
    }
  }

  function write(id) {
    if (!writes.has(id)) {
      const written = files.writeTile(id, 'raw', resident.get(id)).then(() => unwritten.delete(id));
      writes.set(
        id,
        written.finally(() => writes.delete(id)),
      );
    }
    return writes.get(id);
  }

  async function spillOldest() {
    while (resident.size > capacity) {
      const [id] = resident.keys();
      if (unwritten.has(id)) await write(id);
      evict(id);
      await breathe();
    }
  }

  async function spill() {
    trimPool();
    if (resident.size <= capacity) return;
    spilling ??= spillOldest().finally(() => {
      spilling = null;
    });
    await spilling;
  }

  return {
    add,
    peek,
    load,
    retain,
    release,
    spill,
    giveBack: pool.giveBack,
    pixelSupply: pool.supply,
    liveIds: () => new Set([...uses.keys(), ...unclaimed]),
    isWritten: (id) => !unwritten.has(id),

    // Lets go of new tiles that turned out not to be wanted.
    discard(holder) {
      retain(holder);
      release(holder);
    },

    // Keeps tiles alive through `work`, even if the history lets go of them meanwhile.
    async holding(holderList, work) {
      holderList.forEach(hold);
      try {
        return await work();
      } finally {
        holderList.forEach(release);
      }
    },

    async persist(ids) {
      for (const id of ids) {
        if (!unwritten.has(id)) continue;
        await write(id);
        await breathe();
      }
    },

    // The tile as a PNG. That replaces its raw file, so no tile is encoded twice.
    async encoded(id) {
      await writes.get(id);
      const stored = unwritten.has(id)
        ? { encoding: 'raw', bytes: pool.lend(resident.get(id)) }
        : await files.readTile(id);
      if (stored.encoding === 'png') return stored.bytes;
      await breathe();
      await whenPenIsUp();
      const png = codec.encode(codec.decode(stored));
      await files.writeTile(id, 'png', png);
      unwritten.delete(id);
      return png;
    },

    // Refuses a PNG that is not a whole tile.
    async addEncoded(png) {
      await breathe();
      await whenPenIsUp();
      const pixels = codec.decode({ encoding: 'png', bytes: png });
      const id = files.newTileId();
      unclaimed.add(id);
      await files.writeTile(id, 'png', png);
      if (resident.size < capacity) resident.set(id, pixels);
      return id;
    },

    dispose() {
      pool.keepAtMost(0);
      resident.clear();
      unwritten.clear();
    },
  };
}
