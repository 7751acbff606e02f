import type { NumberRule } from './settings';

export type NumberProblem = 'empty' | 'not_a_number' | 'too_precise' | 'out_of_range';

export type NumberInputResult = { status: 'ok'; value: number } | { status: NumberProblem };

const DECIMAL_PATTERN = /^[-+]?(\d+\.?\d*|\.\d+)$/;

/** Parses `text` with a decimal comma or point and an optional trailing `unit`. */
export function parseNumberInput(
  text: string,
  { unit, min, max, fractionDigits }: NumberRule,
): NumberInputResult {
  const input = text.normalize('NFKC').trim().toLowerCase();
  if (input === '') return { status: 'empty' };

  const withoutUnit = input.endsWith(unit) ? input.slice(0, -unit.length).trim() : input;
  const decimal = withoutUnit.replace(',', '.');
  if (!DECIMAL_PATTERN.test(decimal)) return { status: 'not_a_number' };

  const value = Number(decimal);
  if (value < min || value > max) return { status: 'out_of_range' };
  if (value !== Number(value.toFixed(fractionDigits))) return { status: 'too_precise' };
  return { status: 'ok', value };
}
