import type { Scene } from '../support/scene';

export const mediaScenes: Scene[] = [];
