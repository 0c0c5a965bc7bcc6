// Uploads and downloads, streamed so that a file is never held in memory.
const { pipeline } = require('node:stream/promises');
const { Refusal, notFound } = require('../../errors');
const { accept } = require('../../middleware/input');
const { readableMedia } = require('../../services/media/access');
const { upload } = require('../../services/media/uploads');
const { checkId } = require('../checks');

function mediaRoutes(app, context) {
  const byKey = accept({ params: { key: checkId } });

  app.put('/media/:key', byKey, async (req, res) => {
    if ((req.headers['content-encoding'] ?? 'identity') !== 'identity') {
      throw new Refusal(415, 'malformed', 'Send the bytes as they are, with no Content-Encoding');
    }
    const source = {
      chunks: req.iterator({ destroyOnReturn: false }),
      declaredSize: Number(req.headers['content-length'] ?? 0),
    };
    res.json(await upload(context, req.user, req.input.key, source));
  });

  app.get('/media/:key', byKey, async (req, res) => {
    const [media] = await readableMedia(context, req.user, [req.input.key]);
    if (!media) throw notFound('file');
    const bytes = req.method === 'HEAD' ? [] : await context.files.read(media.file);
    res.set({
      'Content-Type': media.pictureType ?? 'application/octet-stream',
      'Content-Length': media.size,
      'Cache-Control': 'no-store, no-transform',
    });
    await pipeline(bytes, res).catch((error) => {
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
    });
  });
}

module.exports = { mediaRoutes };
