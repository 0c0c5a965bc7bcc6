// The native half of expo-crypto.
const { createHash, randomFillSync, randomUUID } = require('node:crypto');

const hashOf = (algorithm, data) => createHash(algorithm.replace('-', '')).update(data);

module.exports = {
  randomUUID,
  getRandomValues: randomFillSync,
  digest: (algorithm, output, data) => output.set(hashOf(algorithm, data).digest()),
  digestStringAsync: async (algorithm, data, { encoding }) =>
    hashOf(algorithm, data).digest(encoding),
};
