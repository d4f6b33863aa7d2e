const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns the column's name in a spreadsheet: A to Z, then AA. */
export function getColumnLetters(columnIndex: number): string {
  const prefix = columnIndex < LETTERS.length ? '' : getColumnLetters(Math.floor(columnIndex / LETTERS.length) - 1);
  return prefix + LETTERS[columnIndex % LETTERS.length];
}

/** A token cannot hold a brace or a line break, and keyboards type composed characters. */
function convertToTokenName(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/[{}\u200b]/g, '')
    .replace(/[ \t\n\u00a0]+/g, ' ')
    .trim();
}

/** Names the columns at `columnIndexes`. A blank header becomes its column's letters, and a repeat gets a number. */
export function createHeaders(headerCells: readonly string[], columnIndexes: readonly number[]): string[] {
  const names = columnIndexes.map((columnIndex) => convertToTokenName(headerCells[columnIndex] ?? ''));
  const usedNames = new Set(names);
  return names.map((name, index) => {
    if (name !== '' && names.indexOf(name) === index) return name;

    const baseName = name || getColumnLetters(columnIndexes[index]);
    let distinctName = baseName;
    for (let suffix = 2; usedNames.has(distinctName); suffix++) distinctName = `${baseName} ${suffix}`;
    usedNames.add(distinctName);
    return distinctName;
  });
}
