// Previews a change to one whole layer (its opacity, or a transform) without touching a pixel:
// each folded layer is recorded once, and the graphics chip stacks the recordings.
import { concatMatrix } from '../layers/placement';
import { recipeFrom } from '../layers/recipe';
import { TILE_SIZE, keysInRect, tileRect } from '../tiles/grid';
import { imageFromPixels, using } from '../tiles/images';
import { canvasRect, inflate, union } from '../tiles/rects';
import { drawSampled, recordPicture } from './sampling';
import { MAX_SCREEN_IMAGES, createScene } from './scene';

const withOpacity = (layers, layerId, opacity) =>
  layers.map((layer) => (layer.id === layerId ? { ...layer, opacity } : layer));

// A tile id map for each folded layer. The active one keeps what lies past the canvas edge.
async function foldedTileMaps(core, scene, shouldStop) {
  const maps = scene.foldedLayers.map(() => ({}));
  const visit = async (key) =>
    (await scene.fold(key)).forEach((id, index) => {
      if (id) maps[index][key] = id;
    });
  await core.eachTile(keysInRect(canvasRect(scene.artwork)), visit, { shouldStop });
  return maps.map((map, index) =>
    scene.foldedLayers[index].id === scene.activeId ? scene.activeLayer.tiles : map,
  );
}

async function recordLayer(core, tileMap, shrink, shouldStop) {
  const { graphics, tiles, workbench, compositor, eachTile } = core;
  const paint = compositor.paintFor('normal');
  const side = TILE_SIZE / shrink;
  const shrunk = (image) =>
    workbench.image(
      (canvas) => {
        canvas.scale(1 / shrink, 1 / shrink);
        drawSampled(graphics, canvas, image, { x: 0, y: 0 }, false, paint);
      },
      { x: 0, y: 0, width: side, height: side },
    );
  const images = new Map();
  try {
    const visit = async (key) => {
      const image = imageFromPixels(graphics, await tiles.load(tileMap[key]));
      images.set(key, shrink === 1 ? image : using(image, shrunk));
    };
    await eachTile(Object.keys(tileMap), visit, { shouldStop });
    if (images.size === 0) return null;
    const bounds = inflate([...images.keys()].map(tileRect).reduce(union), TILE_SIZE);
    return recordPicture(graphics, bounds, (canvas) => {
      canvas.scale(shrink, shrink);
      for (const [key, image] of images) {
        const { x, y } = tileRect(key);
        drawSampled(graphics, canvas, image, { x: x / shrink, y: y / shrink }, false, paint);
      }
    });
  } finally {
    for (const image of images.values()) image.dispose();
  }
}

export function createRehearsal(core, artwork, layerId) {
  const { tiles, compositor } = core;
  // At 0% the layer would be folded away.
  const layers = withOpacity(artwork.layers, layerId, 100);
  const scene = createScene(core, { ...artwork, layers }, layerId);
  const pictures = [];
  let isDisposed = false;
  const shouldStop = () => isDisposed;

  async function record() {
    const maps = await foldedTileMaps(core, scene, shouldStop);
    const count = maps.reduce((sum, map) => sum + Object.keys(map).length, 0);
    const shrink = 2 ** Math.max(0, Math.ceil(Math.log2(count / MAX_SCREEN_IMAGES) / 2));
    await tiles.holding(maps, async () => {
      for (const map of maps) pictures.push(await recordLayer(core, map, shrink, shouldStop));
    });
  }

  const rehearsal = {
    artwork,
    layerId,
    isReady: false,
    recorded: tiles
      .holding(
        layers.map((layer) => layer.tiles),
        record,
      )
      .then(() => {
        rehearsal.isReady = true;
      }),

    draw(canvas, { opacity, matrix }) {
      const { folded, foldedLayers } = scene;
      const active = foldedLayers.findIndex(({ id }) => id === layerId);
      const recipe = recipeFrom(folded, (layer) => pictures[foldedLayers.indexOf(layer)]);
      for (const unit of recipe.flatMap((base) => [base, ...base.clips])) {
        if (unit.source === pictures[active]) unit.opacity = opacity;
      }
      compositor.draw(canvas, recipe, (picture, paint) => {
        canvas.saveLayer(paint);
        if (matrix && picture === pictures[active]) concatMatrix(canvas, matrix);
        canvas.drawPicture(picture);
        canvas.restore();
      });
    },

    async dispose() {
      isDisposed = true;
      await rehearsal.recorded.catch(() => {});
      for (const picture of pictures) picture?.dispose();
    },
  };
  return rehearsal;
}
