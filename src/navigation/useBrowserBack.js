// On a phone, the navigator answers the system's back button and swipe by itself.
export function useBrowserBack() {}
