import jsep from 'jsep';
import { exact, type Exact, exactFromDigits, isZero } from './exact';
import { toStored } from './round';

export const LONGEST_SUM = 60;

/** `carried` is the exact result of the last "=", which `keys` goes on from. */
export interface Tape {
  carried: Exact | null;
  keys: string;
}

export type SumProblem = 'divideByZero' | 'negative' | 'tooLong' | 'tooLarge';

export type SumResult =
  | { kind: 'blank' }
  | { kind: 'refused'; cause: SumProblem }
  | { kind: 'number'; value: Exact; stored: number; rounded: boolean };

const OPERATIONS = { '+': 'add', '-': 'sub', '*': 'mul', '/': 'div' } as const;
const TRAILING_OPERATOR = /[-+*/]$/;

/** Null when it divides by zero. */
function valueOfNode(node: jsep.Expression, carried: Exact | null): Exact | null {
  if (node.type === 'Identifier') return carried;
  if (node.type === 'Literal') return exactFromDigits((node as jsep.Literal).raw.replace(/\.$/, ''));
  const { operator, left, right } = node as jsep.BinaryExpression;
  const [a, b] = [valueOfNode(left, carried), valueOfNode(right, carried)];
  if (!a || !b || (operator === '/' && isZero(b))) return null;
  return a[OPERATIONS[operator as keyof typeof OPERATIONS]](b);
}

export function workOut({ carried, keys }: Tape): SumResult {
  if (keys.length > LONGEST_SUM) return { kind: 'refused', cause: 'tooLong' };
  const source = `${carried ? 'carried' : ''}${keys.replace(TRAILING_OPERATOR, '')}`;
  if (!source) return { kind: 'blank' };
  const value = valueOfNode(jsep(source), carried);
  if (!value) return { kind: 'refused', cause: 'divideByZero' };
  if (value.lt(0n)) return { kind: 'refused', cause: 'negative' };
  const stored = toStored(value);
  if (stored === null) return { kind: 'refused', cause: 'tooLarge' };
  return { kind: 'number', value, stored, rounded: !exact(stored).equals(value) };
}

/** Keys are digits, ".", the four operators, "=", "back" and "clear". The tape always stays well formed. */
export function pressKey(tape: Tape, key: string): Tape {
  const { carried, keys } = tape;
  if (key === 'clear' || (key === 'back' && !keys)) return { carried: null, keys: '' };
  if (key === 'back') return { carried, keys: keys.slice(0, -1) };
  if (key === '=') {
    const result = workOut(tape);
    return result.kind === 'number' ? { carried: result.value, keys: '' } : tape;
  }
  if (keys.length > LONGEST_SUM) return tape;
  if (key in OPERATIONS) {
    return { carried, keys: (keys.replace(TRAILING_OPERATOR, '') || (carried ? '' : '0')) + key };
  }
  if (key === '.' && /\.\d*$/.test(keys)) return tape;
  const typed = key === '.' && !/\d$/.test(keys) ? '0.' : key;
  return { carried: keys ? carried : null, keys: keys + typed };
}
