import type { MediaServices } from '../MediaServices';

export function createNativeMediaServices(): MediaServices {
  return {};
}
