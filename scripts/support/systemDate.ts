const systemDateFormat = new Intl.DateTimeFormat();

export function formatSystemDate(date: Date): string {
  return systemDateFormat.format(date);
}
