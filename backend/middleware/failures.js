// Gives every failure the same JSON shape, and logs those that are the server's fault.
const { isMissingParent } = require('../database');
const { Refusal, describeFault, notFound } = require('../errors');

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  // Something that the call depends on was deleted while it ran.
  if (isMissingParent(error)) return notFound('record');
  if (error instanceof URIError) {
    return new Refusal(400, 'malformed', 'The address has a broken % escape');
  }
  if (error.type === 'entity.too.large') {
    return new Refusal(413, 'too_large', `A JSON body can be at most ${error.limit / 1024} kB`);
  }
  if (error.type === 'entity.parse.failed') {
    return new Refusal(400, 'malformed', 'The body is not valid JSON');
  }
  return error.expose ? new Refusal(error.status, 'malformed', error.message) : null;
}

function answerUnknownRoute() {
  throw new Refusal(404, 'not_found', 'There is no such route');
}

const answerFailure =
  ({ logger }) =>
  (error, req, res, next) => {
    if (res.headersSent) return next(error);
    const refusal = asRefusal(error);
    const clientLeft = error.code === 'ECONNRESET' && !req.complete;
    if (!refusal && !clientLeft) {
      logger.error({ route: req.route?.path, fault: describeFault(error) }, 'request failed');
    }
    const { status, code, message, details } =
      refusal ?? new Refusal(500, 'server_error', 'Something went wrong on the server');
    if (status === 401) res.set('WWW-Authenticate', 'Bearer');
    if (details?.retryAfterSeconds) res.set('Retry-After', String(details.retryAfterSeconds));
    // A client that is still uploading reads the answer only once the rest has been taken.
    req.resume();
    return res
      .status(status)
      .type('json')
      .json({ error: { code, message, ...details } });
  };

module.exports = { answerFailure, answerUnknownRoute };
