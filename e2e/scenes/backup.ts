import type { Scene } from '../support/scene';

export const backupScenes: Scene[] = [];
