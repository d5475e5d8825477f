import type { Scene } from '../support/scene';

export const transferScenes: Scene[] = [];
