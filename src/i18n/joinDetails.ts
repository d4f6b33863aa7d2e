/** `Record 3 · Smoked Paprika`. Empty details are left out. */
export function joinDetails(details: readonly (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
