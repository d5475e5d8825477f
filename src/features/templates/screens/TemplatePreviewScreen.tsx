export function TemplatePreviewScreen(): null {
  return null;
}
