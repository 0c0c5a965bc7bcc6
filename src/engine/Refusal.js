// An action that cannot be done, with a message written for the artist.

export class Refusal extends Error {}
