export function TrainingScreen(): null {
  return null;
}
