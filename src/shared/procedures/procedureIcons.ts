import { findShopType, type ShopType } from '../../domain/shopTypes';
import type { IconName } from '../components/Icon';

export const ICON_BY_SHOP_TYPE: Record<ShopType, IconName> = {
  cafe: 'coffee',
  restaurant: 'thermometer',
  bubbleTea: 'droplet',
  bakery: 'sun',
  grocery: 'shopping-cart',
  salon: 'scissors',
};

export function getProcedureIcon(templateKey: string | null): IconName {
  const shopType = findShopType(templateKey);
  return shopType ? ICON_BY_SHOP_TYPE[shopType] : 'clipboard';
}
