export function PrintScreen(): null {
  return null;
}
