import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';
import { App } from '../src/app/App';
import { BrowserDragProvider } from './BrowserDragProvider';
import { applyPhoneStyles } from './phoneStyles';
import { prepareStorage } from './prepareStorage';
import { parsePreviewOptions } from './previewOptions';
import { BrowserFileStore } from './services/BrowserFileStore';
import { createPreviewServices } from './services/createPreviewServices';

const options = parsePreviewOptions(window.location.search);
const fileStore = new BrowserFileStore(options.deviceName);
const services = createPreviewServices(fileStore, options);
const storagePromise = prepareStorage(services, fileStore, options);
applyPhoneStyles(options.fontScale);

function PreparedApp(): ReactElement {
  use(storagePromise);
  return (
    <BrowserDragProvider>
      <App services={services} />
    </BrowserDragProvider>
  );
}

registerRootComponent(() => (
  <Suspense>
    <PreparedApp />
  </Suspense>
));
