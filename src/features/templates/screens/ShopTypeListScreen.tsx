export function ShopTypeListScreen(): null {
  return null;
}
