export const AWKWARD_NAMES = [
  'Mug <Large>',
  'Fish & Chips',
  '1/2 chicken',
  'Set #2',
  '=SUM(A1)',
  '아메리카노',
  '🍩'.repeat(60),
];
