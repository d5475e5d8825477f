import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProcedureContent } from '../../../domain/procedureContent';
import { findShopType } from '../../../domain/shopTypes';
import { copyTemplate } from '../../../domain/templates';
import { useShopStore } from '../../../shared/contexts';
import { useSaveReporter } from '../../../shared/hooks/useSaveReporter';
import { useRootNavigation, useRouteParams } from '../../../shared/routes';
import { createPreviewContent } from './createPreviewContent';
import { useTemplateCatalog } from './useTemplateCatalog';

interface TemplatePreviewViewModel {
  content: ProcedureContent;
  categoryName: string;
  copyAndEdit: () => Promise<void>;
}

export function useTemplatePreviewViewModel(): TemplatePreviewViewModel {
  const { t } = useTranslation();
  const { templateKey } = useRouteParams<'TemplatePreview'>();
  const navigation = useRootNavigation();
  const store = useShopStore();
  const reportSave = useSaveReporter();
  const catalog = useTemplateCatalog();
  const isCopyingRef = useRef(false);

  const shopType = findShopType(templateKey);
  const template = shopType && catalog[shopType].find(({ key }) => key === templateKey);
  if (!template) {
    throw new RangeError(`no template has templateKey ${templateKey}`);
  }
  const categoryName = t(`templates.shopTypes.${shopType}`);

  /** Replaces the template screens, so that Back from the editor leads to the Library. */
  function openEditor(procedureId: string): void {
    navigation.popToTop();
    navigation.navigate('ProcedureEditor', { procedureId });
  }

  return {
    content: createPreviewContent(template),
    categoryName,
    copyAndEdit: async () => {
      if (isCopyingRef.current) {
        return;
      }
      isCopyingRef.current = true;
      const copy = { template, categoryName, procedureId: store.createId() };
      if (await reportSave(store.commit((state, context) => copyTemplate(state, copy, context)))) {
        openEditor(copy.procedureId);
      } else {
        isCopyingRef.current = false;
      }
    },
  };
}
