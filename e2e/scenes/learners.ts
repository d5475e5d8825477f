import type { Scene } from '../support/scene';

export const learnersScenes: Scene[] = [];
