export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADIUS = {
  tile: 12,
  control: 14,
  card: 16,
  header: 20,
  sheet: 24,
  round: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;
export const INPUT_HEIGHT = 50;
export const MOTION_DURATION_MS = 200;
