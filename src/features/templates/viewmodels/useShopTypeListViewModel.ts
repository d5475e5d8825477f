import { SHOP_TYPES, type ShopType } from '../../../domain/shopTypes';
import { useRootNavigation } from '../../../shared/routes';
import { useTemplateCatalog } from './useTemplateCatalog';

interface ShopTypeListViewModel {
  entries: { shopType: ShopType; templateCount: number }[];
  openShopType: (shopType: ShopType) => void;
}

export function useShopTypeListViewModel(): ShopTypeListViewModel {
  const catalog = useTemplateCatalog();
  const navigation = useRootNavigation();
  return {
    entries: SHOP_TYPES.map((shopType) => ({ shopType, templateCount: catalog[shopType].length })),
    openShopType: (shopType) => navigation.navigate('TemplateList', { shopType }),
  };
}
