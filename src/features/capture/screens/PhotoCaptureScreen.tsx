export function PhotoCaptureScreen(): null {
  return null;
}
