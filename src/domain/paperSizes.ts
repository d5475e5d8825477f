export const PAPER_NAMES = ['a4', 'letter'] as const;
export type PaperName = (typeof PAPER_NAMES)[number];

export const PAPER_SIZES: Record<PaperName, { widthMm: number; heightMm: number }> = {
  a4: { widthMm: 210, heightMm: 297 },
  letter: { widthMm: 215.9, heightMm: 279.4 },
};

export const PAGE_MARGIN_MM = 10;

/** The regions whose `paperSize` is US-Letter in Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

function getRegionCode(languageTag: string): string | undefined {
  return languageTag.split('-').find((subtag) => /^[A-Z]{2}$/.test(subtag));
}

/** The usual paper in the region of the first of `languageTags` that names one. */
export function getDefaultPaperName(languageTags: readonly string[]): PaperName {
  const regionCode = languageTags.map(getRegionCode).find(Boolean);
  return regionCode && LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}
