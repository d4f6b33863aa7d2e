function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/,/g, '.')
    .replace(/(\d)\s*[x×]\s*(?=\d)/gi, '$1 ')
    .toLowerCase();
}

/** Whether `text` holds every word of `query`, ignoring case, accents, character width and the decimal separator. */
export function doesTextMatchQuery(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
