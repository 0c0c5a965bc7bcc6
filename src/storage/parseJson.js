// Reads stored JSON, where damage is an expected outcome and not an error.

// Null for missing or damaged text.
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
