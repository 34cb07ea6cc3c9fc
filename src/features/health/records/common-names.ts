import { getLanguage, getTranslator, type Language } from '@/core/i18n';

/** A list of common names in the `health` namespace. */
export type Catalog = 'vaccineNames' | 'symptomNames';

const LANGUAGES: readonly Language[] = ['de', 'en'];

const idsByCatalog = new Map<Catalog, Map<string, string>>();

export function normalizeName(name: string): string {
  return name.trim().replace(/\s+/g, ' ').toLowerCase();
}

function getNamesById(catalog: Catalog, language: Language): Record<string, string> {
  return getTranslator('health', language)(catalog, { returnObjects: true });
}

/** The id of the catalog entry that `name` spells in either language. */
export function findCatalogId(catalog: Catalog, name: string): string | undefined {
  let idsByName = idsByCatalog.get(catalog);
  if (!idsByName) {
    const entries = LANGUAGES.flatMap((language) => Object.entries(getNamesById(catalog, language)));
    idsByName = new Map(entries.map(([id, catalogName]) => [normalizeName(catalogName), id]));
    idsByCatalog.set(catalog, idsByName);
  }
  return idsByName.get(normalizeName(name));
}

/** Translates a common name, and returns any other as it was typed. */
export function translateName(catalog: Catalog, name: string, language: Language = getLanguage()): string {
  const id = findCatalogId(catalog, name);
  return (id && getNamesById(catalog, language)[id]) ?? name;
}

/** The dog's `usedNames` and then the catalog, in the app's language. */
export function listNames(catalog: Catalog, usedNames: readonly string[]): string[] {
  const translatedNames = [...new Set(usedNames)].map((name) => translateName(catalog, name));
  return [...translatedNames, ...Object.values(getNamesById(catalog, getLanguage()))];
}

/** The distinct `names` that contain `query`, without the one that equals it. */
export function filterSuggestions(names: readonly string[], query: string): string[] {
  const normalizedQuery = normalizeName(query);
  const namesByKey = new Map(names.map((name) => [normalizeName(name), name]));
  namesByKey.delete(normalizedQuery);
  return [...namesByKey].filter(([key]) => key.includes(normalizedQuery)).map(([, name]) => name);
}
