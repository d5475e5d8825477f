export function LearnerListScreen(): null {
  return null;
}
