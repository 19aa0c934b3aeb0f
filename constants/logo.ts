/** The mark as path data in a square: a low sun, the water line and a fish coming up under it. */
export const LOGO = {
  size: 100,
  stroke: 4,
  sun: 'M22 38a28 28 0 0 1 56 0Z',
  surface: 'M4 45H56M65 45h5M79 45H96',
  fish: 'M79 55C62 51 42 57 29 73L12 72C17 77 19 79 21 81 22 85 22 88 22 93L33 80C53 83 71 72 79 55ZM66 60.5a2.2 2.2 0 1 0 4.4 0 2.2 2.2 0 1 0-4.4 0Z',
};
