const LICENSE_GROUPS = ['fonts', 'nativeLibraries', 'packages'] as const;

type LicenseGroup = (typeof LICENSE_GROUPS)[number];

export interface LicenseEntry {
  name: string;
  version?: string;
  license: string;
  paragraphs: string[];
}

interface LicenseSection {
  key: LicenseGroup;
  data: LicenseEntry[];
}

type StoredEntry = Omit<LicenseEntry, 'paragraphs'> & { paragraphIndexes: number[] };
type LicenseCatalog = Record<LicenseGroup, StoredEntry[]> & { paragraphs: string[] };

/** Reads the output of `npm run licenses`. It is required here, so that startup skips it. */
export function loadLicenses(): LicenseSection[] {
  const catalog: LicenseCatalog = require('./licenses.json');
  return LICENSE_GROUPS.map((key) => ({
    key,
    data: catalog[key].map(({ paragraphIndexes, ...entry }) => ({
      ...entry,
      paragraphs: paragraphIndexes.flatMap((index) => catalog.paragraphs[index] ?? []),
    })),
  }));
}
