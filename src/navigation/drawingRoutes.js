// The routes for drawing.
import { EditorScreen } from '../screens/EditorScreen';

export const drawingRoutes = [
  {
    name: 'Editor',
    component: EditorScreen,
    // iOS's swipe back would take strokes that run from left to right.
    options: { headerShown: false, gestureEnabled: false, fullScreenGestureEnabled: false },
  },
];
