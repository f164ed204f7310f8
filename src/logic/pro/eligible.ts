import { commonText } from '@/wording/common';
import { proText } from '@/wording/pro';
import { orderOf } from '../history/saved';
import { inCurrency } from '../numbers/currencies';
import type { Formatter } from '../numbers/format';
import type { Calculation } from '../records/data';

export const PRO_TOOLS = ['simulation', 'comparison', 'structure', 'summary'] as const;

export type ProTool = (typeof PRO_TOOLS)[number];

export const describesSale = (item: Calculation, currency: string) =>
  item.type !== 'cost' && item.type !== 'vat' && inCurrency(item, currency);

/** Why a Pro tool cannot use an item, if it cannot. */
export function whyUnusable(item: Calculation, { currency, decimals }: Formatter): string | undefined {
  if (item.type === 'cost' || item.type === 'vat') return proText.notASale[item.type];
  if (!inCurrency(item, currency)) return commonText.otherCurrency(item.currency, currency);
  return orderOf(item, decimals) ? undefined : proText.noPrice;
}
