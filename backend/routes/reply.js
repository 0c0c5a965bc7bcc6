// The last two steps of a route: call the service as the signed-in user, and reply.

/** Gives `reply(service)`, which answers with the service's result, or 204 if it has none. */
const replier = (context) => (service) => async (req, res) => {
  const answer = await service(context, { ...req.user, address: req.ip }, req.input);
  if (answer === undefined) res.sendStatus(204);
  else res.json(answer);
};

module.exports = { replier };
