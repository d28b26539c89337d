export const motion = {
  durationMs: { instant: 100, fast: 150, standard: 220, slow: 300, celebration: 2400 },
  spring: { damping: 18, mass: 0.7, stiffness: 180 },
  bouncySpring: { damping: 9, mass: 0.7, stiffness: 180 },
  pressedScale: 0.98,
};
