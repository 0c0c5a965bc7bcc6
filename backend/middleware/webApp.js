// Serves the exported web app, from a file's .br or .gz twin where the build left one.
const fs = require('node:fs');
const path = require('node:path');
const { notFound } = require('../errors');

const TWIN_SUFFIXES = { br: '.br', gzip: '.gz' };
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

function serveWebApp(webDir) {
  const root = path.resolve(webDir);
  return (req, res, next) => {
    const isFile = req.path === '/' || (path.extname(req.path) && !req.headers.authorization);
    if (!isFile || !['GET', 'HEAD'].includes(req.method)) return next();

    const file = req.path === '/' ? '/index.html' : decodeURIComponent(req.path);
    const encoding = Object.keys(TWIN_SUFFIXES).find(
      (name) =>
        req.acceptsEncodings(name) && fs.existsSync(path.join(root, file + TWIN_SUFFIXES[name])),
    );
    const headers = {
      'Cache-Control': HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ...(encoding && { 'Content-Encoding': encoding }),
    };
    res.vary('Accept-Encoding').type(path.extname(file));
    const options = { root, headers, acceptRanges: false };
    return res.sendFile(file + (TWIN_SUFFIXES[encoding] ?? ''), options, (error) => {
      if (error && !res.headersSent) next(notFound('file'));
    });
  };
}

module.exports = { serveWebApp };
