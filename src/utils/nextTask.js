// Resolves once touches and drawing have had their turn. A timer would wait for the next frame, and
// on Android for as long as the app is in the background, where the last save has to finish.

export const nextTask = () => new Promise((resolve) => globalThis.requestIdleCallback(resolve));
