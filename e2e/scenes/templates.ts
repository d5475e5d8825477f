import type { Scene } from '../support/scene';

export const templatesScenes: Scene[] = [];
