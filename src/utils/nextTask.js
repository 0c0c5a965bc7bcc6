// Resolves once touches and drawing have had their turn.

export const nextTask = () => new Promise((resolve) => setTimeout(resolve, 0));
