// Browsers can only buzz, which is too coarse for a tick.
export const tick = () => {};
