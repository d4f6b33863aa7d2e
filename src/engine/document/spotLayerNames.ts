/** An ink with one of these names would print on a process plate, on every plate or on none. */
const RESERVED_INK_NAMES = ['Cyan', 'Magenta', 'Yellow', 'Black', 'All', 'None'];
/** The limit of a PDF name object. */
const MAX_INK_NAME_BYTES = 127;

type InkNameProblem = 'reserved' | 'duplicate' | 'tooLong';

function includesName(names: readonly string[], name: string): boolean {
  return names.some((otherName) => otherName.trim().toLowerCase() === name.toLowerCase());
}

/** Returns why `name` cannot be the name of a spot colour beside `otherNames`, or null when it can. */
export function findInkNameProblem(name: string, otherNames: readonly string[]): InkNameProblem | null {
  if (includesName(RESERVED_INK_NAMES, name)) return 'reserved';
  if (includesName(otherNames, name)) return 'duplicate';
  return new TextEncoder().encode(name).length > MAX_INK_NAME_BYTES ? 'tooLong' : null;
}

/** Returns `name`, with a number appended when it is reserved or among `usedNames`. */
export function findUnusedInkName(name: string, usedNames: readonly string[]): string {
  const unavailableNames = [...RESERVED_INK_NAMES, ...usedNames];
  let candidate = name;
  for (let number = 2; includesName(unavailableNames, candidate); number++) candidate = `${name} ${number}`;
  return candidate;
}
