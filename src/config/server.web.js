// In a browser, the backend is the server that the page came from.
export const getServerUrl = () => window.location.origin;
