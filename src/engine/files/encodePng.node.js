// Replay encodes as a browser does.
export * from './encodePng.web';
