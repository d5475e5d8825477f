import type { Scene } from '../support/scene';

export const viewerScenes: Scene[] = [];
