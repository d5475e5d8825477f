import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { VideoViewProps } from '../../src/platform/VideoView';

/** Tests find it by its test id, and fire its `error` event. */
export function FakeVideoView(_props: VideoViewProps): ReactElement {
  return <View testID="video-view" />;
}
