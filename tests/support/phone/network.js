// NetInfo, with a connection that a test switches by `setConnected`.
const listeners = new Set();
let isConnected = true;

const currentState = () => ({
  type: isConnected ? 'wifi' : 'none',
  isConnected,
  isInternetReachable: isConnected,
});

module.exports = {
  configure() {},
  fetch: async () => currentState(),
  // The real one also reports the present state soon after a listener joins.
  addEventListener(listener) {
    listeners.add(listener);
    Promise.resolve().then(() => listeners.has(listener) && listener(currentState()));
    return () => listeners.delete(listener);
  },
  setConnected(value) {
    isConnected = value;
    listeners.forEach((listener) => listener(currentState()));
  },
};
