import type { ComponentType } from 'react';
import type { IncomingLinks } from './IncomingLinks';
import type { Printer } from './Printer';
import type { ScannerViewProps } from './ScannerView';

export interface LabelServices {
  printer: Printer;
  ScannerView: ComponentType<ScannerViewProps>;
  incomingLinks: IncomingLinks;
}
