import { screen, userEvent } from '@testing-library/react-native';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../../src/shared/session/DoubleTapGuard';
import { setAppState } from '../../support/appState';
import {
  advanceTime,
  doublePressButton,
  type MediaScreens,
  pressButton,
  renderMediaScreens,
} from '../../support/renderMediaScreens';

let target: MediaScreens;

beforeEach(async () => {
  target = await renderMediaScreens();
});

async function openCamera() {
  await target.openEditor();
  await pressButton('Take photo');
}

async function takePhoto() {
  await openCamera();
  await pressButton('Shutter');
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
}

test('a saved photo shows in the step’s editor', async () => {
  await takePhoto();

  await pressButton('Use photo');

  expect(screen.getByRole('heading', { name: 'Media · 1 of 10' })).toBeOnTheScreen();
});

test('a double tap on the shutter takes one photo', async () => {
  await openCamera();

  await doublePressButton('Shutter');

  expect(target.services.camera.photoCount).toBe(1);
});

test('the second tap of a double tap on the shutter does not save the photo', async () => {
  await openCamera();
  await pressButton('Shutter');

  await pressButton('Use photo');

  expect(target.listMediaItems()).toEqual([]);
});

test('a double tap on Use photo attaches it once', async () => {
  await takePhoto();

  await doublePressButton('Use photo');

  expect(target.listMediaItems()).toHaveLength(1);
});

test('Retake removes the photo and returns to the viewfinder', async () => {
  await takePhoto();

  await pressButton('Retake');

  expect(screen.getByRole('button', { name: 'Shutter' })).toBeEnabled();
  expect(target.listCachePaths()).toEqual([]);
});

test('discarding on leaving removes the photo', async () => {
  await takePhoto();
  await pressButton('Close');

  await pressButton('Discard');

  expect(target.listCachePaths()).toEqual([]);
});

test('the flash switch turns the flash on', async () => {
  await openCamera();

  await userEvent.press(screen.getByRole('switch', { name: 'Flash' }));

  expect(target.services.camera.viewProps?.isFlashOn).toBe(true);
});

test('flipping to a camera without a flash hides the flash switch', async () => {
  await openCamera();

  await pressButton('Flip camera');

  expect(screen.queryByRole('switch', { name: 'Flash' })).toBeNull();
});

test('the camera is inactive in the background', async () => {
  await openCamera();

  await setAppState('background');

  expect(target.services.camera.viewProps?.isActive).toBe(false);
});

test('a full disk keeps the photo on screen and says why', async () => {
  await takePhoto();
  target.services.fileStore.disk.freeByteCount = 0;

  await pressButton('Use photo');

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'The photo you took' })).toBeOnTheScreen();
});

test('Save again stores the photo once there is space', async () => {
  const { disk } = target.services.fileStore;
  await takePhoto();
  disk.freeByteCount = 0;
  await pressButton('Use photo');
  disk.freeByteCount = 1e9;

  await pressButton('Save again');

  expect(target.listMediaItems()).toHaveLength(1);
});

test('a failed shot says so', async () => {
  target.services.camera.captureError = new Error('capture/unknown');

  await takePhoto();

  expect(screen.getByText('The photo could not be taken. Try again.')).toBeOnTheScreen();
});

test('an unavailable camera can be tried again', async () => {
  target.services.camera.isAvailable = false;
  await openCamera();
  target.services.camera.isAvailable = true;

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Shutter' })).toBeEnabled();
});

test('a denied camera offers the settings', async () => {
  target.services.permissions.deniedNames.add('camera');
  await openCamera();

  await pressButton('Open settings');

  expect(target.services.permissions.openSettingsCallCount).toBe(1);
});

test('the viewfinder opens on returning with the permission granted', async () => {
  target.services.permissions.deniedNames.add('camera');
  await openCamera();
  await setAppState('background');
  target.services.permissions.deniedNames.clear();

  await setAppState('active');

  expect(screen.getByRole('button', { name: 'Shutter' })).toBeOnTheScreen();
});

test('a photo needs no microphone', async () => {
  target.services.permissions.deniedNames.add('microphone');

  await openCamera();

  expect(screen.getByRole('button', { name: 'Shutter' })).toBeOnTheScreen();
});
