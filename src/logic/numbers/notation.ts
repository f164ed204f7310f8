/** How the device writes numbers. */
export interface Notation {
  decimal: '.' | ',';
  group: string;
  /** Groups of two above the thousands: 1,23,456. */
  indian: boolean;
}

interface DeviceMarks {
  languageTag: string;
  decimalSeparator: string | null;
  digitGroupingSeparator: string | null;
}

/** Figures always use Latin digits, so marks that belong to other scripts give way to Latin ones. */
export function notationOf({ languageTag, decimalSeparator, digitGroupingSeparator }: DeviceMarks): Notation {
  const decimal = decimalSeparator === ',' ? ',' : '.';
  const mark = digitGroupingSeparator ?? '';
  const usual = decimal === ',' ? '.' : ',';
  return {
    decimal,
    group: mark !== decimal && /^[.,'’\s]$/.test(mark) ? mark : usual,
    indian: /-IN\b/.test(languageTag),
  };
}
