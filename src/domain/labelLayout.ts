import { PAGE_MARGIN_MM, PAPER_SIZES } from './paperSizes';
import type { PrintLabel } from './printLabels';
import { estimateLineCount, estimateTextWidthEm } from './textMeasurement';

/** The proportions that the printed page and its preview share, in units of the label's font size. */
export const LABEL_EM = {
  procedureTitle: 1.25,
  stepTitle: 1.05,
  footer: 0.85,
  padding: 1,
  gap: 0.7,
  notePadding: 0.5,
  noteBorder: 0.16,
  noteRadius: 0.5,
  noteIcon: 1.4,
} as const;
export const LABEL_LINE_HEIGHT = 1.3;
export const LABEL_SPACING_MM = 2;

/** The note's padding and border on two opposite sides. */
const NOTE_FRAME_EM = 2 * (LABEL_EM.notePadding + LABEL_EM.noteBorder);
/** The part of a label's width that the note's text cannot use. */
const NOTE_INSET_EM =
  2 * LABEL_EM.padding + NOTE_FRAME_EM + LABEL_EM.noteIcon + LABEL_EM.notePadding;

const FONT_SIZE_TO_CODE_SIZE_RATIO = 0.052;
const MIN_PREFERRED_FONT_SIZE_MM = 2.6;
/** Android's WebView draws no text smaller than 8 CSS pixels (2.1 mm). */
const MIN_FONT_SIZE_MM = 2.2;
const WIDTH_INCREMENT_MM = 5;

/** Both limits fit A4 and Letter, so a layout does not depend on the paper. */
const MAX_WIDTH_MM = PAPER_SIZES.a4.widthMm - 2 * PAGE_MARGIN_MM - 2 * LABEL_SPACING_MM;
const MAX_HEIGHT_MM = PAPER_SIZES.letter.heightMm - 4 * PAGE_MARGIN_MM;

export interface LabelLayout extends PrintLabel {
  /** The side of the square that holds the code and its quiet zone. */
  codeSizeMm: number;
  widthMm: number;
  fontSizeMm: number;
}

function estimateHeightMm(layout: LabelLayout): number {
  const { padding, gap } = LABEL_EM;
  const labelWidthEm = layout.widthMm / layout.fontSizeMm;
  const textWidthEm = labelWidthEm - 2 * padding;
  const estimateTextHeightEm = (text: string, fontSizeEm: number, widthEm: number): number =>
    estimateLineCount(text, widthEm / fontSizeEm) * fontSizeEm * LABEL_LINE_HEIGHT;

  const textHeightEm =
    estimateTextHeightEm(layout.procedureTitle, LABEL_EM.procedureTitle, textWidthEm) +
    estimateTextHeightEm(layout.stepTitle, LABEL_EM.stepTitle, textWidthEm) +
    estimateTextHeightEm(layout.note, 1, labelWidthEm - NOTE_INSET_EM) +
    estimateTextHeightEm(layout.footer, LABEL_EM.footer, textWidthEm);
  return layout.codeSizeMm + (textHeightEm + NOTE_FRAME_EM + 2 * gap + padding) * layout.fontSizeMm;
}

/** The code's width, or more where the text would otherwise form a column taller than wide. */
function getPreferredWidthMm(label: PrintLabel, codeSizeMm: number, fontSizeMm: number): number {
  const textWidthEm = estimateTextWidthEm(label.procedureTitle + label.stepTitle + label.note);
  const widthMm = (Math.sqrt(textWidthEm * LABEL_LINE_HEIGHT) + NOTE_INSET_EM) * fontSizeMm;
  const roundedWidthMm = Math.ceil(widthMm / WIDTH_INCREMENT_MM) * WIDTH_INCREMENT_MM;
  return Math.min(Math.max(codeSizeMm, roundedWidthMm), MAX_WIDTH_MM);
}

/**
 * Lays `label` out so that it fits one page with its text in full. A label that is too tall gets
 * the page's width, then smaller type, and only then spaces in place of its line breaks.
 */
export function layOutLabel(label: PrintLabel, codeSizeMm: number): LabelLayout {
  const preferredFontSizeMm = Math.max(
    codeSizeMm * FONT_SIZE_TO_CODE_SIZE_RATIO,
    MIN_PREFERRED_FONT_SIZE_MM,
  );
  const fontSizesMm = [preferredFontSizeMm, MIN_PREFERRED_FONT_SIZE_MM, MIN_FONT_SIZE_MM];
  const notes = [label.note, label.note.replace(/\s+/g, ' ')];

  const candidates = notes.flatMap((note) =>
    fontSizesMm.flatMap((fontSizeMm) => {
      const widthsMm = [getPreferredWidthMm(label, codeSizeMm, fontSizeMm), MAX_WIDTH_MM];
      return widthsMm.map((widthMm) => ({ ...label, note, codeSizeMm, widthMm, fontSizeMm }));
    }),
  );
  return (
    candidates.find((layout) => estimateHeightMm(layout) <= MAX_HEIGHT_MM) ?? candidates.at(-1)!
  );
}
