import type { Scene } from '../support/scene';

export const labelsScenes: Scene[] = [];
