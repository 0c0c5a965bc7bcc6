// A browser sends bytes as they are.

export const withUploadBody = (bytes, send) => send(bytes);
