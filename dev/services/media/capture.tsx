import { type ComponentType, useEffect, useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { CameraViewProps } from '../../../src/platform/Camera';
import type { VoiceRecorder } from '../../../src/platform/VoiceRecorder';
import { loadMediaFixture, MEDIA_FIXTURE_URLS } from '../../assets';
import { VIDEO_FIELDS, VOICE_FIELDS } from '../../samples/sampleShop';
import type { BrowserFileStore } from '../BrowserFileStore';
import { waitForAbort, writeUniqueFile } from './browserMedia';

const SAMPLE_INTERVAL_MS = 100;

export function createPreviewCameraView(
  fileStore: BrowserFileStore,
  isAvailable: boolean,
): ComponentType<CameraViewProps> {
  return function PreviewCameraView({ ref, position, onReady, onError }) {
    useImperativeHandle(ref, () => ({
      async takePhoto(directory) {
        return writeUniqueFile(fileStore, await loadMediaFixture('photo'), directory);
      },
      async recordVideo(directory, stopSignal) {
        await waitForAbort(stopSignal);
        const path = await writeUniqueFile(fileStore, await loadMediaFixture('video'), directory);
        return { path, durationSec: VIDEO_FIELDS.durationSec };
      },
    }));

    useEffect(() => {
      if (isAvailable) {
        onReady({ hasFlash: position === 'back', canFlip: true });
      } else {
        onError();
      }
    }, [onError, onReady, position]);

    return <Image source={{ uri: MEDIA_FIXTURE_URLS.photo }} style={StyleSheet.absoluteFill} />;
  };
}

export function createPreviewVoiceRecorder(fileStore: BrowserFileStore): VoiceRecorder {
  let sampleTimer: ReturnType<typeof setInterval> | undefined;
  return {
    async start(path, onSample) {
      await fileStore.setFile(path, await loadMediaFixture('audio'));
      let sampleCount = 0;
      sampleTimer = setInterval(() => {
        sampleCount += 1;
        const levelDecibels =
          -45 * Math.abs(Math.sin(sampleCount * 0.9) * Math.cos(sampleCount / 5));
        onSample({ elapsedSec: VOICE_FIELDS.durationSec, levelDecibels });
      }, SAMPLE_INTERVAL_MS);
    },
    stop: async () => clearInterval(sampleTimer),
  };
}
