import * as fc from 'fast-check';
import { FEE_BASES, FEE_KINDS, FEE_PERS } from '@/logic/records/inputs';
import { amountFee, percentFee } from '../../dev/records';

const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });

export const anyAmount = (most = 500) =>
  fc.integer({ min: 0, max: most * 1000 }).map((units) => units / 1000);

export const anyPercent = (most = 100) => fc.integer({ min: 0, max: most * 10 }).map((tenths) => tenths / 10);

export const anyDecimals = fc.integer({ min: 0, max: 3 });

const kind = fc.constantFrom(...FEE_KINDS);
const shared = { per: maybe(fc.constantFrom(...FEE_PERS)), taxRate: maybe(anyPercent(25)) };
const terms = fc
  .record({
    ...shared,
    fixed: maybe(anyAmount(2)),
    base: maybe(fc.constantFrom(...FEE_BASES)),
    min: maybe(anyAmount(60)),
    cap: maybe(anyAmount(200)),
  })
  .filter(({ min = 0, cap = Infinity }) => cap > 0 && min <= cap);

export const anyFees = fc.array(
  fc.oneof(
    fc.tuple(kind, anyPercent(60), terms).map((parts) => percentFee(...parts)),
    fc.tuple(kind, anyAmount(20), fc.record(shared)).map((parts) => amountFee(...parts)),
  ),
  { maxLength: 4 },
);

const charges = {
  cost: anyAmount(),
  fees: anyFees,
  vatRate: anyPercent(30),
  priceIncludesVat: fc.boolean(),
  buyerShipping: maybe(anyAmount(15)),
};

export const anyOrder = fc.noBias(
  fc.record({
    ...charges,
    price: anyAmount(1500),
    quantity: fc.integer({ min: 1, max: 9 }),
    discount: fc.record({ mode: fc.constantFrom('rate', 'amount'), value: anyPercent() }),
  }),
);

export const anyGoal = fc.noBias(
  fc.record({ kind: fc.constantFrom('margin', 'markup', 'profit', 'foodCost'), value: anyPercent(80) }),
);

export const anyTarget = fc.noBias(fc.record({ ...charges, goal: anyGoal }));
