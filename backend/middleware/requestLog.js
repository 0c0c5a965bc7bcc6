// Logs one line per API call. It names the route's pattern, so nothing that a user typed is in it.

const logRequests =
  ({ logger }) =>
  (req, res, next) => {
    const startMs = performance.now();
    res.on('close', () => {
      const line = {
        method: req.method,
        route: req.route?.path,
        status: res.headersSent ? res.statusCode : undefined,
        ms: Math.round(performance.now() - startMs),
        userId: req.user?.id,
      };
      const isRoutine = line.route === '/health' || (!line.route && res.statusCode < 400);
      logger[isRoutine ? 'debug' : 'info'](line, 'request');
    });
    next();
  };

module.exports = { logRequests };
