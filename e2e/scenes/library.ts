import type { Scene } from '../support/scene';

export const libraryScenes: Scene[] = [];
