/** A vertical range in points. */
export interface VerticalRange {
  top: number;
  height: number;
}

/**
 * The scroll offset that puts `step` at the top of `viewport`. When a tall title would push
 * `warning` out of view, it scrolls on until the block fits or reaches the top itself.
 */
export function getScrollOffset(
  viewport: VerticalRange,
  step: VerticalRange,
  warning: VerticalRange | null,
): number {
  const warningAnchor = warning
    ? Math.min(warning.top, warning.top + warning.height - viewport.height)
    : step.top;
  return Math.max(0, Math.max(step.top, warningAnchor) - viewport.top);
}
