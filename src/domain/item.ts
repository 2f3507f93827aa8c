import Joi from 'joi';

import { CATALOG, type CatalogPeptide } from './catalog';
import { idSchema, nameSchema } from './field-schemas';

/** What a component takes. Exactly one field is not null. */
export interface Item {
  catalogId: string | null;
  blendId: string | null;
  customName: string | null;
}

export interface NamedItem extends Item {
  itemName: string;
}

const CATALOG_BY_ID = new Map(CATALOG.map((peptide) => [peptide.id, peptide]));

export const itemFieldSchemas = {
  catalogId: Joi.string().valid(...CATALOG_BY_ID.keys(), null),
  blendId: idSchema.allow(null),
  customName: nameSchema.allow(null),
};

export function getItemName(
  item: Pick<Item, 'catalogId' | 'customName'>,
  blendName: string | null = null,
): string {
  const catalogName = item.catalogId === null ? undefined : CATALOG_BY_ID.get(item.catalogId)?.name;
  const name = catalogName ?? item.customName ?? blendName;
  if (name === null) {
    throw new Error('Item has no known catalogId, no customName and no blendName.');
  }
  return name;
}

export function pickNamedItem({ catalogId, blendId, customName, itemName }: NamedItem): NamedItem {
  return { catalogId, blendId, customName, itemName };
}

function normalizeName(text: string): string {
  return text.toLowerCase().replace(/[\s()\-‐-―]/g, '');
}

/** Equal keys mean the same item; custom names ignore case, spaces and hyphens. */
export function getItemKey(item: Item): string {
  if (item.customName !== null) {
    return `custom:${normalizeName(item.customName)}`;
  }
  return item.blendId === null ? `catalog:${item.catalogId}` : `blend:${item.blendId}`;
}

/** Like `getItemKey`, but equal for a blend's recipes, which are separate blends with one name. */
export function getItemKeyIgnoringRecipe(item: NamedItem): string {
  return item.blendId === null ? getItemKey(item) : `blendName:${item.itemName}`;
}

export function isSameItemIgnoringRecipe(first: NamedItem, second: NamedItem): boolean {
  return getItemKeyIgnoringRecipe(first) === getItemKeyIgnoringRecipe(second);
}

/** Ignores case, spaces, hyphens and parentheses. */
export function matchesSearch(names: string[], searchText: string): boolean {
  const normalizedSearch = normalizeName(searchText);
  return names.some((name) => normalizeName(name).includes(normalizedSearch));
}

/** Matches by name come before matches by search term. */
export function searchCatalog(searchText: string): CatalogPeptide[] {
  const nameMatches = CATALOG.filter(({ name }) => matchesSearch([name], searchText));
  const termMatches = CATALOG.filter(({ searchTerms }) => matchesSearch(searchTerms, searchText));
  return [...new Set([...nameMatches, ...termMatches])];
}
