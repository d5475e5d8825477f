import type { LabelServices } from '../LabelServices';

export function createNativeLabelServices(): LabelServices {
  return {};
}
