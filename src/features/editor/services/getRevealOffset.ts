import { SPACING } from '../../../shared/theme';

/** Leaves room for the label above a field, and for the error and counter below it. */
export const REVEAL_MARGIN = SPACING.xxxl;

export interface FieldGeometry {
  /** From the top of the scroll content. */
  fieldTop: number;
  fieldHeight: number;
  /** From the top of the field; null until the field has reported its caret. */
  caretBottom: number | null;
  viewportHeight: number;
  scrollOffset: number;
}

/** The nearest scroll offset that shows the whole field, or its caret if the field cannot fit. */
export function getRevealOffset({
  fieldTop,
  fieldHeight,
  caretBottom,
  viewportHeight,
  scrollOffset,
}: FieldGeometry): number {
  const isFitting = fieldHeight + 2 * REVEAL_MARGIN <= viewportHeight;
  if (!isFitting && caretBottom === null) {
    return scrollOffset;
  }
  const caretY = fieldTop + (caretBottom ?? 0);
  const [top, bottom] = isFitting ? [fieldTop, fieldTop + fieldHeight] : [caretY, caretY];
  const minOffset = bottom + REVEAL_MARGIN - viewportHeight;
  const maxOffset = top - REVEAL_MARGIN;
  return Math.max(0, minOffset, Math.min(scrollOffset, maxOffset));
}
