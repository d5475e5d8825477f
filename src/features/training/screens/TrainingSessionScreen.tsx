export function TrainingSessionScreen(): null {
  return null;
}
