import type { StepLocation } from '../../domain/steps';

export function StepMediaEditor(_props: { location: StepLocation }): null {
  return null;
}
