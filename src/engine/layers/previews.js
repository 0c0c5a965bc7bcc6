// What lets a drawing be seen without compositing it: its stored composite and its thumbnails.
import { keysInRect } from '../tiles/grid';
import { pngBytes, pngDataUri, using } from '../tiles/images';
import { canvasRect } from '../tiles/rects';
import { bareLayer, exportedLayers } from './layer';
import { recipeAt, shownGroups } from './recipe';
import { createRendering } from './render';

const THUMBNAIL_SIDE = 384;

export function createPreviews(core) {
  const { graphics, tiles, flats, eachTile } = core;
  const layerRenderings = new Map();
  let draftRendering;

  function forgetLayersBut(layers) {
    for (const [name, { layerId, rendering }] of layerRenderings) {
      if (layers.some(({ id }) => id === layerId)) continue;
      rendering.dispose();
      layerRenderings.delete(name);
    }
  }

  return {
    adoptComposite(artwork, composite) {
      const groups = shownGroups(artwork.layers);
      for (const [key, id] of Object.entries(composite))
        flats.remember(key, recipeAt(groups, key), id);
    },

    // The flattened tiles. Any that `shouldStop` leaves no time for are missing, which is harmless.
    async composite(artwork, shouldStop) {
      const groups = shownGroups(artwork.layers);
      const keys = keysInRect(canvasRect(artwork));
      await eachTile(keys, (key) => flats.flatten(key, recipeAt(groups, key)), { shouldStop });
      const found = keys.map((key) => [key, flats.find(key, recipeAt(groups, key))]);
      return Object.fromEntries(found.filter(([, id]) => id));
    },

    // PNG bytes, or null if `shouldStop` cut it short. References stay out, as it may be shared.
    async thumbnail(artwork, shouldStop) {
      const rect = canvasRect(artwork);
      draftRendering ??= createRendering(core, {
        rect,
        maxSide: THUMBNAIL_SIDE,
        paper: artwork.paper,
      });
      if (!(await draftRendering.update(exportedLayers(artwork), { shouldStop }))) return null;
      return using(draftRendering.snapshot(), (image) => pngBytes(graphics, image));
    },

    // A data URI of the layer's own pixels. Calls must not overlap.
    async layerThumbnail(artwork, layer, maxSide) {
      forgetLayersBut(artwork.layers);
      const name = `${layer.id} ${maxSide}`;
      if (!layerRenderings.has(name)) {
        const rendering = createRendering(core, { rect: canvasRect(artwork), maxSide });
        layerRenderings.set(name, { layerId: layer.id, rendering });
      }
      const entry = layerRenderings.get(name);
      if (entry.tiles !== layer.tiles) {
        await tiles.holding([layer.tiles], () => entry.rendering.update([bareLayer(layer)]));
        entry.uri = using(entry.rendering.snapshot(), (image) => pngDataUri(graphics, image));
        entry.tiles = layer.tiles;
      }
      return entry.uri;
    },

    dispose() {
      forgetLayersBut([]);
      draftRendering?.dispose();
    },
  };
}
