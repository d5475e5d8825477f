import { type FilePrintOptions, printAsync, type PrintOptions } from 'expo-print';
import type { Printer } from '../Printer';

/** Android accepts only integers. */
function convertToPoints(lengthMm: number): number {
  return Math.round((lengthMm * 72) / 25.4);
}

export const nativePrinter: Printer = {
  print({ html, pageWidthMm, pageHeightMm, verticalMarginMm }) {
    const verticalMargin = convertToPoints(verticalMarginMm);
    const options: PrintOptions & FilePrintOptions = {
      html,
      width: convertToPoints(pageWidthMm),
      height: convertToPoints(pageHeightMm),
      margins: { top: verticalMargin, bottom: verticalMargin, left: 0, right: 0 },
      // Android's WebView otherwise applies the phone's text size setting to the page.
      textZoom: 100,
    };
    return printAsync(options);
  },
};
