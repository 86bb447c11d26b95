// Leading apostrophes match too. Otherwise the guarded "=1" and the plain "'=1" would be the same cell.
const FORMULA_START = /^'*(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/** Prefixes an apostrophe to a cell that a spreadsheet would evaluate, so that it stays text. */
export function addFormulaGuard(cell: string): string {
  return FORMULA_START.test(cell) ? `'${cell}` : cell;
}

/** The exact inverse of addFormulaGuard. */
export function removeFormulaGuard(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}
