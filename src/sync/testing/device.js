// One phone running the real store, engine and sync, driven as the screens drive them.
import { createHash, randomUUID } from 'node:crypto';
import { eventually } from '../../../tests/support/eventually';
import { loadAppCopy } from './appCopy';
import { openLine } from './line';

const BLANK = { width: 512, height: 512, paper: '#ffffff' };

/** Each numbered stroke has a place of its own on the canvas. */
const placeOf = (number) => ({
  x: 24 + 40 * (number % 12),
  y: 24 + 40 * Math.floor(number / 12),
});

export async function createDevice(folder, getServerUrl) {
  const line = await openLine(getServerUrl);
  const network = {};
  let run;

  const dispatch = (action) => run.store.dispatch(action);
  const scope = () => run.app.selectScope(run.store.getState());
  const whenIdle = () => dispatch((_, __, { sync }) => sync?.queue.whenIdle());

  const device = {
    folder,
    line,
    dispatch,
    whenIdle,
    onDiskChange: () => {},
    get app() {
      return run.app;
    },
    get state() {
      return run.store.getState();
    },

    async launch() {
      const self = { isKilled: false };
      function beforeDiskChange() {
        if (!self.isKilled) device.onDiskChange();
        if (self.isKilled) throw new Error('The app was killed');
      }
      self.app = loadAppCopy({ folder, serverUrl: line.url, beforeDiskChange, network });
      self.store = self.app.createStore();
      run = self;
      await dispatch(run.app.launch());
    },

    /** From this instant the app stores nothing and sends nothing. */
    kill() {
      const { app, store } = run;
      run.isKilled = true;
      run.ended ??= Promise.allSettled([
        store.dispatch(app.disconnect()),
        store.dispatch(app.closeEditor({ discard: true })),
      ]);
      return run.ended;
    },

    async restart() {
      await device.kill();
      await device.launch();
    },

    async dispose() {
      const ended = device.kill();
      line.close();
      await ended;
    },

    async setOnline(isOnline) {
      line.isUp = isOnline;
      network.listener?.(isOnline);
      await eventually(() => expect(run.app.selectIsOnline(device.state)).toBe(isOnline));
    },

    /** Tells the app that the network is back, and waits for it to notice, but not to stay online. */
    reconnect() {
      line.isUp = true;
      const { app, store } = run;
      return new Promise((resolve) => {
        const stop = store.subscribe(() => {
          if (!app.selectIsOnline(store.getState())) return;
          stop();
          resolve(dispatch(app.syncDrafts()));
        });
        network.listener(true);
      });
    },

    signIn: ({ credentials }) => dispatch(run.app.signIn(credentials)),

    /** What coming back to the app does. Resolves when it has nothing more to do. */
    async sync() {
      await whenIdle();
      await dispatch(run.app.syncEverything());
      await whenIdle();
    },

    status: (id) => run.app.selectDraftSync(device.state, id),
    drafts: () => run.app.listDrafts(scope()),

    open: (draftId) => dispatch(run.app.openEditor({ draftId, blank: BLANK })),

    async close() {
      expect(await dispatch(run.app.closeEditor())).toMatchObject({ saved: true });
    },

    async stroke(number) {
      const { x, y } = placeOf(number);
      const sample = (dx) => ({
        x: x + dx,
        y,
        pressure: 1,
        timeMs: 100 + 5 * dx,
        tiltX: 0,
        tiltY: 0,
      });
      dispatch(run.app.beginStroke(sample(-8), 'pen'));
      dispatch(run.app.extendStroke([sample(0), sample(8)]));
      await dispatch(run.app.endStroke());
    },

    /** Opens a draft, adds one stroke and leaves. Resolves to its id once the stroke is saved. */
    async draw(number, id = randomUUID()) {
      await device.open(id);
      await eventually(() => expect(device.state.editor.readOnlyReason).toBeNull());
      await device.stroke(number);
      await device.close();
      return id;
    },

    /** A stored draft with a hash of each tile's pixels in place of its id. */
    read: (id) =>
      run.app.withWorkspace(scope(), id, async ({ engine, record: { artwork, title } }) => {
        const layers = [];
        for (const layer of artwork.layers) {
          const tiles = {};
          for (const [key, tileId] of Object.entries(layer.tiles)) {
            tiles[key] = createHash('sha1')
              .update(await engine.tiles.load(tileId))
              .digest('hex');
          }
          layers.push({ ...layer, tiles });
        }
        return { ...artwork, title, layers };
      }),

    /** The numbers of the strokes that a stored draft shows. */
    strokesOf: (id) =>
      run.app.withWorkspace(scope(), id, async ({ engine, record: { artwork } }) => {
        const found = [];
        for (let number = 0; number < 144; number++) {
          const { x, y } = placeOf(number);
          if ((await engine.colourAt(artwork, x, y)) !== BLANK.paper) found.push(number);
        }
        return found;
      }),
  };

  await device.launch();
  return device;
}
