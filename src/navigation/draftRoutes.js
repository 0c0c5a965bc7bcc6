// The routes for drafts.
import { Screen } from '../components/Screen';

export const draftRoutes = [{ name: 'Drafts', tab: true, component: Screen }];
