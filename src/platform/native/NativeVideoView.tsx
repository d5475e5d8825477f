import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { VideoViewProps } from '../VideoView';

const CONTROLS_STYLES = { hideNext: true, hidePrevious: true };

export function NativeVideoView({ uri, onError }: VideoViewProps): ReactElement {
  const source = useMemo(() => ({ uri }), [uri]);
  return (
    <Video
      source={source}
      controls
      controlsStyles={CONTROLS_STYLES}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      allowsExternalPlayback={false}
      style={StyleSheet.absoluteFill}
      onError={onError}
    />
  );
}
