import { data } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  decimals: number;
}

// ISO 4217 also lists metals, bond units and test codes, which nobody prices goods in.
const NOT_MONEY = /^X(A[GU]|B[A-D]|DR|P[DT]|SU|TS|UA|XX)$/;
const MISSING_FROM_LIBRARY = [{ code: 'XCG', currency: 'Caribbean Guilder', digits: 2 }];

export const CURRENCIES: Currency[] = [...data, ...MISSING_FROM_LIBRARY]
  .filter(({ code }) => !NOT_MONEY.test(code))
  .map(({ code, currency, digits }) => ({ code, name: currency, decimals: Math.min(digits, 3) }))
  .sort((a, b) => (a.code < b.code ? -1 : 1));

const byCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export const findCurrency = (code: string) => byCode.get(code);

export const usualDecimals = (code: string) => findCurrency(code)?.decimals ?? 2;

/** A record that names no currency suits every one. */
export const inCurrency = (record: { currency?: string }, code: string) => (record.currency ?? code) === code;
