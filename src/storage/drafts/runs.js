// Tells which runs of the app are alive. A phone has one at a time, so every other run is over.
import { newId } from '../../utils/newId';

let runId;

export const currentRun = () => (runId ??= newId());

export const isRunAlive = (id) => id === currentRun();
