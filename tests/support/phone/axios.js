// axios over Node's network, taking a body as the phones do: text, or `{ uri }` for a file.
const fs = require('node:fs');
const { fileURLToPath } = require('node:url');
const axios = require('../../../node_modules/axios/dist/node/axios.cjs');

const sendOverHttp = axios.getAdapter('http');

axios.defaults.adapter = (config) => {
  const { data } = config;
  return sendOverHttp(
    data?.uri ? { ...config, data: fs.readFileSync(fileURLToPath(data.uri)) } : config,
  );
};

module.exports = axios;
