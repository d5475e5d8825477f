import type { Scene } from '../support/scene';

export const trainingScenes: Scene[] = [];
