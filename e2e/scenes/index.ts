import { backupScenes } from './backup';
import { editorScenes } from './editor';
import { executionScenes } from './execution';
import { labelsScenes } from './labels';
import { learnersScenes } from './learners';
import { libraryScenes } from './library';
import { mediaScenes } from './media';
import { quizScenes } from './quiz';
import { settingsScenes } from './settings';
import { startupScenes } from './startup';
import { templatesScenes } from './templates';
import { trainingScenes } from './training';
import { transferScenes } from './transfer';
import { viewerScenes } from './viewer';

export const SCENES = [
  ...startupScenes,
  ...libraryScenes,
  ...templatesScenes,
  ...editorScenes,
  ...viewerScenes,
  ...trainingScenes,
  ...quizScenes,
  ...executionScenes,
  ...learnersScenes,
  ...settingsScenes,
  ...mediaScenes,
  ...labelsScenes,
  ...backupScenes,
  ...transferScenes,
];
