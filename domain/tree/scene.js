// Trees are drawn in this coordinate system. Angles are in radians, clockwise from the x axis.
export const SCENE = { width: 360, height: 330 };
export const GROUND = { x: 180, y: 268 };
export const UP = -Math.PI / 2;
