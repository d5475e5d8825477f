export function VoiceCaptureScreen(): null {
  return null;
}
