const constantColors = {
  primary: '#2563eb',
  onPrimary: '#ffffff',
  dangerFill: '#dc2626',
  successFill: '#047857',
  /** Amber marks a highlighted note and nothing else. */
  warningFill: '#fbbf24',
  onWarningFill: '#1c1002',
  headerGradient: ['#0f1e35', '#1a2e4a', '#1e3a5f'] as const,
  onHeader: '#ffffff',
  onHeaderSecondary: '#b6c4d8',
  headerSurface: 'rgba(255, 255, 255, 0.08)',
  headerBorder: 'rgba(255, 255, 255, 0.16)',
  headerAccent: '#60a5fa',
  /** Camera, photo and video screens are black in both themes. */
  mediaBackground: '#000000',
  mediaScrim: 'rgba(0, 0, 0, 0.62)',
  onMedia: '#ffffff',
  /** QR codes and label previews are black on white in both themes. */
  paper: '#ffffff',
  ink: '#000000',
  cutLine: '#94a3b8',
  toastBackground: '#1e293b',
  transparent: 'transparent',
};

export const lightPalette = {
  ...constantColors,
  background: '#f8fafc',
  surface: '#ffffff',
  surfaceAlt: '#f1f5f9',
  border: '#e2e8f0',
  /** Outlines of unchecked controls, at 3:1 against the surface. */
  controlBorder: '#7c8aa0',
  text: '#0f172a',
  textSecondary: '#475569',
  placeholder: '#64748b',
  backdrop: 'rgba(15, 23, 42, 0.55)',
  shadow: 'rgba(15, 23, 42, 0.18)',
  /** The progress segment of a highlighted step that is still ahead. */
  warningTrack: '#fde29b',
  warningBlock: { foreground: '#451a03', background: '#fffbeb' },
  tones: {
    neutral: { foreground: '#475569', background: '#f1f5f9' },
    accent: { foreground: '#1d4ed8', background: '#eff6ff' },
    success: { foreground: '#047857', background: '#d1fae5' },
    updated: { foreground: '#6d28d9', background: '#ede9fe' },
    danger: { foreground: '#b91c1c', background: '#fee2e2' },
    warning: { foreground: '#92400e', background: '#fef3c7' },
  },
};

export type Palette = typeof lightPalette;
export type ToneName = keyof Palette['tones'];

export const darkPalette: Palette = {
  ...constantColors,
  background: '#0b1020',
  surface: '#141a2b',
  surfaceAlt: '#1c2338',
  border: '#283049',
  controlBorder: '#6b7596',
  text: '#f8fafc',
  textSecondary: '#a3abc6',
  placeholder: '#8b94b3',
  backdrop: 'rgba(0, 0, 0, 0.66)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  warningTrack: '#7a5f21',
  warningBlock: { foreground: '#fef3c7', background: '#2a2110' },
  tones: {
    neutral: { foreground: '#a3abc6', background: '#1c2338' },
    accent: { foreground: '#93c5fd', background: '#16264a' },
    success: { foreground: '#86efac', background: '#0f2e22' },
    updated: { foreground: '#c4b5fd', background: '#271d4d' },
    danger: { foreground: '#fca5a5', background: '#3b1519' },
    warning: { foreground: '#fcd34d', background: '#33280f' },
  },
};
