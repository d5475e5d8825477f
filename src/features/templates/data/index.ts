import type { ShopType } from '../../../domain/shopTypes';
import type { Template } from '../../../domain/templates';
import type { Language } from '../../../shared/i18n/languages';
import { en } from './en';
import { es } from './es';
import { vi } from './vi';

export type TemplateCatalog = Record<ShopType, readonly Template[]>;

export const CATALOG_BY_LANGUAGE: Record<Language, TemplateCatalog> = { en, es, vi };
