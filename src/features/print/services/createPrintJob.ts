import { toString as renderQrCode } from 'qrcode';
import {
  LABEL_EM,
  LABEL_LINE_HEIGHT,
  LABEL_SPACING_MM,
  type LabelLayout,
} from '../../../domain/labelLayout';
import { PAGE_MARGIN_MM, PAPER_SIZES, type PaperName } from '../../../domain/paperSizes';
import { QUIET_ZONE_MODULE_COUNT } from '../../../domain/qrPayload';
import type { PrintJob } from '../../../platform/Printer';
import { lightPalette } from '../../../shared/theme/palettes';

const { paper, ink, cutLine } = lightPalette;

/**
 * Scoring all eight masks takes 80% of the encoding time. Every mask is valid, and this one has
 * the lowest mean penalty score for procedure links.
 */
const QR_MASK_PATTERN = 2;

/** Feather's alert-triangle. The page loads no font, so it is inline. */
const WARNING_ICON_SVG = `<svg viewBox="0 0 24 24" fill="none" stroke="${ink}" stroke-width="2"
  stroke-linecap="round" stroke-linejoin="round"><path d="M10.29 3.86L1.82 18a2 2 0 0 0 1.71 3h16.94a2
  2 0 0 0 1.71-3L13.71 3.86a2 2 0 0 0-3.42 0zM12 9v4M12 17h.01"/></svg>`;

interface PageOptions {
  title: string;
  language: string;
  paperName: PaperName;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/**
 * WebKit prints CSS millimetres too large, but shrinks a wider document to the page. The body is
 * therefore as wide as the paper and holds the side margins, which gives true sizes on both systems.
 * Labels are inline blocks, which neither engine splits between pages.
 */
function renderStyleSheet(pageWidthMm: number, pageHeightMm: number): string {
  return `
    @page { size: ${pageWidthMm}mm ${pageHeightMm}mm; margin: ${PAGE_MARGIN_MM}mm 0; }
    body {
      box-sizing: border-box; width: ${pageWidthMm}mm; margin: 0; padding: 0 ${PAGE_MARGIN_MM}mm;
      color: ${ink}; background: ${paper};
      font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif;
      -webkit-text-size-adjust: none;
    }
    p { margin: 0; white-space: pre-line; overflow-wrap: anywhere; }
    svg { display: block; }
    .label {
      display: inline-block; vertical-align: top; break-inside: avoid;
      margin: 0 ${LABEL_SPACING_MM}mm ${LABEL_SPACING_MM}mm 0; border: 1px dashed ${cutLine};
      line-height: ${LABEL_LINE_HEIGHT}; text-align: center;
    }
    .code { margin: 0 auto; }
    .text { display: grid; gap: ${LABEL_EM.gap}em; padding: ${LABEL_EM.padding}em; padding-top: 0; }
    .procedure-title { font-size: ${LABEL_EM.procedureTitle}em; font-weight: bold; }
    .step-title { font-size: ${LABEL_EM.stepTitle}em; }
    .note {
      display: flex; align-items: center; gap: ${LABEL_EM.notePadding}em;
      padding: ${LABEL_EM.notePadding}em; border: ${LABEL_EM.noteBorder}em solid ${ink};
      border-radius: ${LABEL_EM.noteRadius}em; font-weight: bold; text-align: left;
    }
    .note svg { flex: none; width: ${LABEL_EM.noteIcon}em; height: ${LABEL_EM.noteIcon}em; }
    .footer { font-size: ${LABEL_EM.footer}em; }`;
}

function renderParagraph(className: string, text: string): string {
  return text ? `<p class="${className}">${escapeHtml(text)}</p>` : '';
}

async function renderLabel(layout: LabelLayout): Promise<string> {
  const { url, procedureTitle, stepTitle, note, footer, codeSizeMm, widthMm, fontSizeMm } = layout;
  const codeSvg = await renderQrCode(url, {
    type: 'svg',
    maskPattern: QR_MASK_PATTERN,
    margin: QUIET_ZONE_MODULE_COUNT,
    color: { dark: ink, light: paper },
  });
  return `<article class="label" style="width: ${widthMm}mm; font-size: ${fontSizeMm}mm">
    <div class="code" style="width: ${codeSizeMm}mm; height: ${codeSizeMm}mm">${codeSvg}</div>
    <div class="text">
      <div>
        ${renderParagraph('procedure-title', procedureTitle)}
        ${renderParagraph('step-title', stepTitle)}
      </div>
      ${note && `<div class="note" role="note">${WARNING_ICON_SVG}<p>${escapeHtml(note)}</p></div>`}
      ${renderParagraph('footer', footer)}
    </div>
  </article>`;
}

/** Builds a self-contained page of `layouts` with cut lines. */
export async function createPrintJob(
  layouts: readonly LabelLayout[],
  { title, language, paperName }: PageOptions,
): Promise<PrintJob> {
  const { widthMm, heightMm } = PAPER_SIZES[paperName];
  const labelsHtml = await Promise.all(layouts.map(renderLabel));
  const html = `<!DOCTYPE html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8">
        <title>${escapeHtml(title)}</title>
        <style>${renderStyleSheet(widthMm, heightMm)}</style>
      </head>
      <body>${labelsHtml.join('')}</body>
    </html>`;
  return { html, pageWidthMm: widthMm, pageHeightMm: heightMm, verticalMarginMm: PAGE_MARGIN_MM };
}
