export function LearnerDetailScreen(): null {
  return null;
}
