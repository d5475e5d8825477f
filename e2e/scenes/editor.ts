import type { Scene } from '../support/scene';

export const editorScenes: Scene[] = [];
