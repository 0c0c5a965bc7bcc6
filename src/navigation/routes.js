// Every route of the app: `{ name, component, options }`, with `tab: true` for a tab.
import { accountRoutes } from './accountRoutes';
import { communityRoutes } from './communityRoutes';
import { draftRoutes } from './draftRoutes';
import { drawingRoutes } from './drawingRoutes';

export const routes = [...draftRoutes, ...drawingRoutes, ...accountRoutes, ...communityRoutes];
