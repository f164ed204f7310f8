import { comparisonText as text } from '@/wording/pro';
import { resultLabels } from '@/wording/results';
import { marginCalculator } from '../calculators/margin';
import { larger } from '../numbers/exact';
import type { Formatter } from '../numbers/format';
import { roundHalfUp } from '../numbers/round';
import { moneyHeadline } from '../outcome/ledger';
import { NO_DETAILS, type Outcome, plainRow } from '../outcome/outcome';
import type { PlatformProfile } from '../records/data';
import { FEE_KINDS, type FeeKind, type SaleInputs } from '../records/inputs';
import { saleBar } from '../sale/describe';
import { profileFees, replaceFees, summariseProfile } from '../sale/profiles';
import { settleSale } from '../sale/sale';
import { solvedPrice, solvePrice } from '../sale/solve';

export const FEWEST_COMPARED = 2;
export const MOST_COMPARED = 5;

export const KEPT_FEES: FeeKind[] = FEE_KINDS.filter((kind) => kind !== 'platform' && kind !== 'payment');

export const withoutPlatformFees = (order: SaleInputs): SaleInputs => ({
  ...order,
  fees: order.fees.filter(({ kind }) => KEPT_FEES.includes(kind)),
});

export const listCompared = (product: SaleInputs, profiles: PlatformProfile[], format: Formatter) => [
  ...marginCalculator.listInputs(product, format),
  ...profiles.map((profile) => plainRow(profile.name, summariseProfile(profile, format))),
];

export function rankPlatforms(product: SaleInputs, profiles: PlatformProfile[], decimals: number) {
  const runs = profiles.map((profile) => {
    const order = { ...product, fees: replaceFees(product.fees, profileFees(profile)) };
    const sale = settleSale(order);
    return { profile, order, sale, shown: roundHalfUp(sale.profit, decimals) };
  });
  const best = runs.map(({ sale }) => sale.profit).reduce(larger);
  return runs
    .map(({ profile, order, sale, shown }) => ({
      profile,
      sale,
      rank: 1 + runs.filter((other) => other.shown.gt(shown)).length,
      // Taken between the displayed profits, so that it agrees with them and with the shared ranks.
      gap: roundHalfUp(best, decimals).sub(shown),
      matchingPrice: solvedPrice(solvePrice(order, { kind: 'profit', value: best }, decimals)),
    }))
    .sort((a, b) => b.sale.profit.compare(a.sale.profit));
}

export function describeComparison(
  product: SaleInputs | null,
  profiles: PlatformProfile[],
  format: Formatter,
): Outcome {
  const ranking =
    product && profiles.length >= FEWEST_COMPARED ? rankPlatforms(product, profiles, format.decimals) : [];
  const best = ranking[0]?.sale;
  const headline = moneyHeadline(
    { id: 'best-profit', label: text.headline, tone: best?.status },
    best?.profit,
    format,
  );
  if (!best) return { ...NO_DETAILS, headline };

  return {
    ...NO_DETAILS,
    headline,
    status: best.status,
    sentence: text.winners(ranking.filter(({ rank }) => rank === 1).map(({ profile }) => profile.name)),
    bars: ranking.map(({ profile, sale }) => ({ ...saleBar(sale, format), title: profile.name })),
    summary: {
      title: text.ranking,
      columns: [resultLabels.margin, resultLabels.netProfit],
      rows: ranking.map(({ profile, sale, rank, gap, matchingPrice }, at) => ({
        label: `${rank}. ${profile.name}`,
        detail:
          rank === 1
            ? text.best
            : text.behind(format.money(gap), matchingPrice && format.money(matchingPrice)),
        cells: [
          { text: format.percent(sale.margin) },
          { id: `platform-${at + 1}`, text: format.money(sale.profit), tone: sale.status },
        ],
      })),
    },
  };
}
