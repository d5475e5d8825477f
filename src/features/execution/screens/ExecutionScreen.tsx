export function ExecutionScreen(): null {
  return null;
}
