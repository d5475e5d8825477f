import type { ComponentType } from 'react';
import type { AudioPlayer } from './AudioPlayer';
import type { CameraViewProps } from './Camera';
import type { Gallery } from './Gallery';
import type { PhotoEncoder } from './PhotoEncoder';
import type { VideoEncoder } from './VideoEncoder';
import type { VideoViewProps } from './VideoView';
import type { VoiceRecorder } from './VoiceRecorder';

export interface MediaServices {
  CameraView: ComponentType<CameraViewProps>;
  VideoView: ComponentType<VideoViewProps>;
  gallery: Gallery;
  photoEncoder: PhotoEncoder;
  videoEncoder: VideoEncoder;
  voiceRecorder: VoiceRecorder;
  audioPlayer: AudioPlayer;
}
