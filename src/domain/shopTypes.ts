export const SHOP_TYPES = [
  'cafe',
  'restaurant',
  'bubbleTea',
  'bakery',
  'grocery',
  'salon',
] as const;

export type ShopType = (typeof SHOP_TYPES)[number];

/** A template key is "<shop type>.<name>". */
export function findShopType(templateKey: string | null): ShopType | undefined {
  return SHOP_TYPES.find((shopType) => templateKey?.startsWith(`${shopType}.`));
}
