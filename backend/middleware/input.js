// Reads a request's JSON, and lets only listed and checked fields through to `req.input`.
const express = require('express');
const validator = require('express-validator');
const { Refusal, invalid } = require('../errors');

const readJson = [
  // Whatever its content type: a body that was skipped would turn `{ liked }` into a toggle.
  express.json({ limit: '256kb', strict: false, type: () => true }),
  (req, res, next) => {
    req.body ??= {};
    if (typeof req.body !== 'object' || Array.isArray(req.body)) {
      throw new Refusal(400, 'malformed', 'The body must be a JSON object');
    }
    next();
  },
];

const chainsFor = (locate, checks = {}) =>
  Object.entries(checks).map(([field, check]) =>
    locate(field).custom((given, { req }) => {
      const { value, error } = check(given, field);
      if (error) throw new Error(error);
      if (value !== undefined) req.input[field] = value;
      return true;
    }),
  );

/** Takes `{ field: check }` for each part of the request. A check gives `{ value }` or `{ error }`. */
function accept({ params, query, body }) {
  const chains = [
    ...chainsFor(validator.param, params),
    ...chainsFor(validator.query, query),
    ...chainsFor(validator.body, body),
  ];
  return async (req, res, next) => {
    req.input = {};
    for (const chain of chains) {
      const [problem] = (await chain.run(req, { dryRun: true })).array();
      if (problem) throw invalid(problem.path, problem.msg);
    }
    next();
  };
}

module.exports = { accept, readJson };
