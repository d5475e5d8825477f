import type { LabelServices } from '../../src/platform/LabelServices';
import type { Printer } from '../../src/platform/Printer';
import { FakeIncomingLinks } from '../../test/fakes/FakeIncomingLinks';
import type { PreviewOptions } from '../previewOptions';
import { createPreviewScannerView } from './PreviewScannerView';

const browserPrinter: Printer = {
  async print({ html }) {
    const url = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
    if (!window.open(url)) {
      throw new Error('window.open returned null: the browser blocked the new tab');
    }
  },
};

/** `?link=URL` launches the app from a link, and adding `#URL` sends one to the running app. */
function createBrowserLinks(parameters: URLSearchParams): FakeIncomingLinks {
  const incomingLinks = new FakeIncomingLinks(parameters.get('link'));
  window.addEventListener('hashchange', () => incomingLinks.emitUrl(location.hash.slice(1)));
  return incomingLinks;
}

export function createPreviewLabelServices({ parameters }: PreviewOptions): LabelServices {
  return {
    printer: browserPrinter,
    ScannerView: createPreviewScannerView(parameters.get('camera')),
    incomingLinks: createBrowserLinks(parameters),
  };
}
