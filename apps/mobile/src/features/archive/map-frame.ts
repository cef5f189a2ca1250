/** In the drawing's own units. The screen keeps this room for it before it has loaded. */
export const MAP = { width: 360, height: 220, margin: 28 };
