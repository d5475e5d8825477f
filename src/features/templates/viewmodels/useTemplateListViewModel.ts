import type { ProcedureContent } from '../../../domain/procedureContent';
import { listContents } from '../../../domain/shopState';
import type { ShopType } from '../../../domain/shopTypes';
import { useShopStore } from '../../../shared/contexts';
import { useRootNavigation, useRouteParams } from '../../../shared/routes';
import { createPreviewContent } from './createPreviewContent';
import { useTemplateCatalog } from './useTemplateCatalog';

interface TemplateListViewModel {
  shopType: ShopType;
  entries: { templateKey: string; content: ProcedureContent; isInLibrary: boolean }[];
  openTemplate: (templateKey: string) => void;
}

export function useTemplateListViewModel(): TemplateListViewModel {
  const { shopType } = useRouteParams<'TemplateList'>();
  const navigation = useRootNavigation();
  const templates = useTemplateCatalog()[shopType];
  // Needs no subscription: using a template closes this screen.
  const storedContents = listContents(useShopStore().getState());
  const copiedKeys = new Set(storedContents.map(({ procedure }) => procedure.templateKey));

  return {
    shopType,
    entries: templates.map((template) => ({
      templateKey: template.key,
      content: createPreviewContent(template),
      isInLibrary: copiedKeys.has(template.key),
    })),
    openTemplate: (templateKey) => navigation.navigate('TemplatePreview', { templateKey }),
  };
}
