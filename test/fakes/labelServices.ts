import type { LabelServices } from '../../src/platform/LabelServices';
import { FakeIncomingLinks } from './FakeIncomingLinks';
import { FakePrinter } from './FakePrinter';
import { createFakeScannerView, FakeScanner } from './FakeScanner';

interface FakeLabelServices extends LabelServices {
  printer: FakePrinter;
  incomingLinks: FakeIncomingLinks;
  /** Controls `ScannerView`. */
  scanner: FakeScanner;
}

export function createFakeLabelServices(): FakeLabelServices {
  const scanner = new FakeScanner();
  return {
    printer: new FakePrinter(),
    incomingLinks: new FakeIncomingLinks(),
    scanner,
    ScannerView: createFakeScannerView(scanner),
  };
}
