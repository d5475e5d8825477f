import backup from './backup.json';
import capture from './capture.json';
import common from './common.json';
import editor from './editor.json';
import execution from './execution.json';
import importing from './importing.json';
import learners from './learners.json';
import library from './library.json';
import media from './media.json';
import print from './print.json';
import quiz from './quiz.json';
import scan from './scan.json';
import settings from './settings.json';
import templates from './templates.json';
import training from './training.json';
import transfer from './transfer.json';
import viewer from './viewer.json';

export const vi = {
  backup,
  capture,
  common,
  editor,
  execution,
  importing,
  learners,
  library,
  media,
  print,
  quiz,
  scan,
  settings,
  templates,
  training,
  transfer,
  viewer,
};
