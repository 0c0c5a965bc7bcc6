// Security headers that suit both the API and the web app, over HTTPS or plain http on a LAN.
const helmet = require('helmet');

const LOCAL_SOURCES = ["'self'", 'blob:', 'data:'];

const securityHeaders = () =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: LOCAL_SOURCES,
        imgSrc: LOCAL_SOURCES,
        mediaSrc: LOCAL_SOURCES,
        connectSrc: LOCAL_SOURCES,
        upgradeInsecureRequests: null,
      },
    },
    // Browsers complain of these two over plain http.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    strictTransportSecurity: { includeSubDomains: false },
  });

module.exports = { securityHeaders };
