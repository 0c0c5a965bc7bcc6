// Helpers for the browser twins that listen to DOM events directly.

/** Adds each listener by event name, and returns the function that removes them all. */
export function listen(target, listeners) {
  const controller = new AbortController();
  for (const [name, listener] of Object.entries(listeners)) {
    target.addEventListener(name, listener, { passive: false, signal: controller.signal });
  }
  return () => controller.abort();
}

export const isTyping = (event) =>
  event.target.matches?.('input:not([type=range]), textarea') ?? false;
