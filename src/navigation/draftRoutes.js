// The routes for drafts.
import { DraftsScreen } from '../screens/DraftsScreen';

export const draftRoutes = [{ name: 'Drafts', tab: true, component: DraftsScreen }];
