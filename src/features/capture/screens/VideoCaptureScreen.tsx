export function VideoCaptureScreen(): null {
  return null;
}
