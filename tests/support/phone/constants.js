// The native half of expo-constants, as when Expo serves the app from this computer. Its server
// port is 0, which nothing can listen on, until a test names a server of its own.
const appConfig = require('../../../app.config');

module.exports = {
  manifest: { ...appConfig, hostUri: '127.0.0.1:8081', extra: { serverPort: 0 } },
};
