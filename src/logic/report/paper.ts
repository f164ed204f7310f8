/** In points. */
export interface Paper {
  width: number;
  height: number;
  margin: number;
}

// The regions that CLDR lists for US Letter.
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export const paperFor = (region: string | null): Paper =>
  LETTER_REGIONS.includes(region ?? '')
    ? { width: 612, height: 792, margin: 40 }
    : { width: 595, height: 842, margin: 40 };
