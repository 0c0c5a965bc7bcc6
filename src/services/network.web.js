// Tells when the browser gains or loses its network connection.

const EVENTS = ['online', 'offline'];

export function watchNetwork(listener) {
  const report = () => listener(navigator.onLine);
  EVENTS.forEach((name) => window.addEventListener(name, report));
  return () => EVENTS.forEach((name) => window.removeEventListener(name, report));
}
