// The routes for drawing.
export const drawingRoutes = [];
