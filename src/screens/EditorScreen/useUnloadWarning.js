// A phone app has no page to close: going to the background saves instead.
export function useUnloadWarning() {}
