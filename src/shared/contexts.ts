import { type Context, createContext, useContext } from 'react';
import type { ShopStore } from '../data/ShopStore';
import type { Services } from '../platform/Services';

export const ServicesContext = createContext<Services | null>(null);
export const ShopStoreContext = createContext<ShopStore | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${name} has no provider above this component`);
  }
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useShopStore(): ShopStore {
  return useRequiredContext(ShopStoreContext, 'ShopStoreContext');
}
