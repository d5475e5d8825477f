/**
 * Fills its parent and plays at once, with the system's controls. On iOS it holds the audio
 * session while it is mounted, even paused, which breaks recording.
 */
export interface VideoViewProps {
  uri: string;
  onError: () => void;
}
