export function TemplateListScreen(): null {
  return null;
}
