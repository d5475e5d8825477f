import type { LabelServices } from '../LabelServices';
import { nativeIncomingLinks } from './incomingLinks';
import { NativeScannerView } from './NativeScannerView';
import { nativePrinter } from './printer';

export function createNativeLabelServices(): LabelServices {
  return {
    printer: nativePrinter,
    ScannerView: NativeScannerView,
    incomingLinks: nativeIncomingLinks,
  };
}
