import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import {
  deleteMediaFiles,
  LONG_VIDEO_FILE,
  openFirstProcedure,
  openStepEditor,
  PHOTO_FILE,
  pickFromGallery,
  UNREADABLE_FILE,
  VIDEO_FILE,
} from '../support/media';
import type { Scene } from '../support/scene';
import { getButton } from '../support/test';

type Action = (page: Page, t: TFunction) => Promise<unknown>;
type GetName = (t: TFunction) => string;

function createScene(name: string, query: string, ...actions: Action[]): Scene {
  return {
    name: `media-${name}`,
    query,
    open: async (page, t) => {
      for (const action of actions) {
        await action(page, t);
      }
    },
  };
}

function pressButton(getName: GetName): Action {
  return (page, t) => getButton(page, getName(t)).click();
}

function showButton(getName: GetName): Action {
  return (page, t) =>
    getButton(page, getName(t)).evaluate((button) => button.scrollIntoView({ block: 'center' }));
}

const getPhotoName: GetName = (t) => t('media.name.photo', { number: 1 });
const openPhotoStep: Action = (page, t) => openStepEditor(page, t, /Count the drawer/);
const openEmptyStep: Action = (page, t) => openStepEditor(page, t, /Print the day/);
const openFullStep: Action = (page, t) => openStepEditor(page, t, /Task 4/);
const showThumbnails = showButton(getPhotoName);
const openMenu = pressButton((t) => t('media.moreFor', { name: getPhotoName(t) }));
const openPhotoCapture = pressButton((t) => t('media.takePhoto'));
const openVideoCapture = pressButton((t) => t('media.recordVideo'));
const openVoiceCapture = pressButton((t) => t('media.recordVoice'));
const takePhoto = pressButton((t) => t('capture.shutter.takePhoto'));
const stopRecording = pressButton((t) => t('capture.shutter.stopRecording'));
const waitForReview: Action = (page, t) =>
  getButton(page, t('capture.retake')).click({ trial: true });

const startRecording: Action = async (page, t) => {
  await getButton(page, t('capture.shutter.startRecording')).click();
  await page
    .getByRole('timer')
    .filter({ hasText: /0:0[2-9]/ })
    .waitFor();
};

const recordToReview: Action = async (page, t) => {
  await startRecording(page, t);
  await stopRecording(page, t);
  await waitForReview(page, t);
};

const openLongStepMedia: Action = async (page, t) => {
  await openFirstProcedure(page);
  await getButton(page, getPhotoName(t)).click();
};

const showNextItem = pressButton((t) => t('common.next'));

export const mediaScenes: Scene[] = [
  createScene(
    'step',
    'sample',
    openFirstProcedure,
    showButton((t) => t('media.playVoice')),
  ),
  createScene(
    'step-video',
    'sample',
    openFirstProcedure,
    showButton((t) => t('media.playVideo')),
    (page, t) => getButton(page, t('media.playVideo')).locator('img').first().waitFor(),
  ),
  createScene('step-missing', 'sample', deleteMediaFiles, openFirstProcedure, (page, t) =>
    page.getByText(t('media.missing.audio')).scrollIntoViewIfNeeded(),
  ),
  createScene('viewer-photo', 'sample=long', openLongStepMedia),
  createScene('viewer-video', 'sample=long', openLongStepMedia, showNextItem),
  createScene('viewer-voice', 'sample=long', openLongStepMedia, showNextItem, showNextItem),
  createScene(
    'viewer-missing',
    'sample',
    deleteMediaFiles,
    openPhotoStep,
    pressButton(getPhotoName),
  ),

  createScene(
    'editor-empty',
    'sample',
    openEmptyStep,
    showButton((t) => t('media.takePhoto')),
  ),
  createScene('editor-full', 'sample=long', openFullStep, showThumbnails),
  createScene('editor-menu', 'sample=long', openFullStep, openMenu),
  createScene(
    'editor-remove',
    'sample',
    openPhotoStep,
    openMenu,
    pressButton((t) => t('media.remove')),
  ),
  createScene('editor-missing', 'sample&disk=low', deleteMediaFiles, openPhotoStep, showThumbnails),
  createScene(
    'editor-importing',
    'sample&encoder=stalled',
    openPhotoStep,
    (page, t) => pickFromGallery(page, t, [PHOTO_FILE, VIDEO_FILE, PHOTO_FILE]),
    (page, t) => page.getByText(t('media.importing', { number: 2, total: 3 })).waitFor(),
    showThumbnails,
  ),
  createScene(
    'editor-skipped',
    'sample',
    openPhotoStep,
    (page, t) => pickFromGallery(page, t, [LONG_VIDEO_FILE, UNREADABLE_FILE, VIDEO_FILE]),
    showButton((t) => t('common.close')),
  ),
  createScene(
    'editor-disk-full',
    'sample&disk=full',
    openPhotoStep,
    (page, t) => pickFromGallery(page, t, [PHOTO_FILE]),
    showButton((t) => t('common.retry')),
  ),

  createScene('photo', 'sample', openPhotoStep, openPhotoCapture),
  createScene('photo-review', 'sample', openPhotoStep, openPhotoCapture, takePhoto, waitForReview),
  createScene(
    'photo-disk-full',
    'sample&disk=full',
    openPhotoStep,
    openPhotoCapture,
    takePhoto,
    pressButton((t) => t('capture.photo.keep')),
    showButton((t) => t('capture.saveAgain')),
  ),
  createScene('photo-denied', 'sample&camera=denied', openPhotoStep, openPhotoCapture),
  createScene('photo-no-camera', 'sample&camera=none', openPhotoStep, openPhotoCapture),

  createScene('video-low-storage', 'sample&disk=low', openPhotoStep, openVideoCapture),
  createScene('video-recording', 'sample', openPhotoStep, openVideoCapture, startRecording),
  createScene('video-review', 'sample', openPhotoStep, openVideoCapture, recordToReview),
  createScene(
    'video-saving',
    'sample&encoder=stalled',
    openPhotoStep,
    openVideoCapture,
    recordToReview,
    pressButton((t) => t('capture.video.keep')),
  ),
  createScene(
    'video-discard',
    'sample',
    openPhotoStep,
    openVideoCapture,
    startRecording,
    pressButton((t) => t('common.close')),
  ),

  createScene('voice', 'sample', openPhotoStep, openVoiceCapture),
  createScene('voice-recording', 'sample', openPhotoStep, openVoiceCapture, startRecording),
  createScene('voice-review', 'sample', openPhotoStep, openVoiceCapture, recordToReview),
  createScene('voice-denied', 'sample&microphone=denied', openPhotoStep, openVoiceCapture),
];
