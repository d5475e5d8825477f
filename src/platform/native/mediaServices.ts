import type { MediaServices } from '../MediaServices';
import { nativeAudioPlayer } from './audioPlayer';
import { nativeGallery } from './gallery';
import { NativeCameraView } from './NativeCameraView';
import { NativeVideoView } from './NativeVideoView';
import { nativePhotoEncoder } from './photoEncoder';
import { nativeVideoEncoder } from './videoEncoder';
import { nativeVoiceRecorder } from './voiceRecorder';

export function createNativeMediaServices(): MediaServices {
  return {
    CameraView: NativeCameraView,
    VideoView: NativeVideoView,
    gallery: nativeGallery,
    photoEncoder: nativePhotoEncoder,
    videoEncoder: nativeVideoEncoder,
    voiceRecorder: nativeVoiceRecorder,
    audioPlayer: nativeAudioPlayer,
  };
}
