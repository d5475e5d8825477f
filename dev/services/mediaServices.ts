import type { MediaServices } from '../../src/platform/MediaServices';
import type { PreviewOptions } from '../previewOptions';
import type { BrowserFileStore } from './BrowserFileStore';
import { createPreviewCameraView, createPreviewVoiceRecorder } from './media/capture';
import { createPreviewPhotoEncoder, createPreviewVideoEncoder } from './media/encoders';
import { createPreviewGallery } from './media/gallery';
import { createPreviewAudioPlayer, PreviewVideoView } from './media/players';

/** `?camera=none` is a phone without a camera; `?encoder=stalled` holds a video until Cancel. */
export function createPreviewMediaServices(
  fileStore: BrowserFileStore,
  { parameters }: PreviewOptions,
): MediaServices {
  return {
    CameraView: createPreviewCameraView(fileStore, parameters.get('camera') !== 'none'),
    VideoView: PreviewVideoView,
    gallery: createPreviewGallery(fileStore),
    photoEncoder: createPreviewPhotoEncoder(fileStore),
    videoEncoder: createPreviewVideoEncoder(fileStore, parameters.get('encoder') === 'stalled'),
    voiceRecorder: createPreviewVoiceRecorder(fileStore),
    audioPlayer: createPreviewAudioPlayer(fileStore),
  };
}
