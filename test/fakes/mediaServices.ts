import type { MediaServices } from '../../src/platform/MediaServices';
import { FakeAudioPlayer } from './FakeAudioPlayer';
import { FakeCamera } from './FakeCamera';
import type { FakeFileStore } from './FakeFileStore';
import { FakeGallery } from './FakeGallery';
import { FakePhotoEncoder } from './FakePhotoEncoder';
import { FakeVideoEncoder } from './FakeVideoEncoder';
import { FakeVideoView } from './FakeVideoView';
import { FakeVoiceRecorder } from './FakeVoiceRecorder';

interface FakeMediaServices extends MediaServices {
  camera: FakeCamera;
  gallery: FakeGallery;
  photoEncoder: FakePhotoEncoder;
  videoEncoder: FakeVideoEncoder;
  voiceRecorder: FakeVoiceRecorder;
  audioPlayer: FakeAudioPlayer;
}

export function createFakeMediaServices(fileStore: FakeFileStore): FakeMediaServices {
  const camera = new FakeCamera(fileStore);
  return {
    camera,
    CameraView: camera.CameraView,
    VideoView: FakeVideoView,
    gallery: new FakeGallery(fileStore),
    photoEncoder: new FakePhotoEncoder(fileStore),
    videoEncoder: new FakeVideoEncoder(fileStore),
    voiceRecorder: new FakeVoiceRecorder(fileStore),
    audioPlayer: new FakeAudioPlayer(fileStore),
  };
}
