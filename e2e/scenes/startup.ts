import type { Scene } from '../support/scene';

export const startupScenes: Scene[] = [
  { name: 'startup-newer-database', query: 'database=newer' },
  { name: 'startup-damaged-database', query: 'database=damaged' },
];
