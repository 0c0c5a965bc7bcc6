// Refusals that reach the client as `{ error: { code, message } }`.

class Refusal extends Error {
  constructor(status, code, message, details) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

const invalid = (field, message) => new Refusal(400, 'invalid', message, { field });
const forbidden = (message) => new Refusal(403, 'forbidden', message);
const notFound = (thing) => new Refusal(404, 'not_found', `That ${thing} is not available`);
const conflict = (code, message, details) => new Refusal(409, code, message, details);
const unauthorized = () => new Refusal(401, 'unauthorized', 'Sign in to continue');

/** What may be logged of a fault. A database's message can quote users' data, so it is left out. */
function describeFault(error) {
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  const message = error.sqlState ? undefined : error.message;
  return { type: error.name, code: error.code, message, frames };
}

module.exports = { Refusal, conflict, describeFault, forbidden, invalid, notFound, unauthorized };
