// Text as search compares it: without case, accents, letter width or the curl of quotes.

// The breve of й and the dots of ї make other letters, as Japanese voicing marks do, and stay.
const ACCENT = /(и\u0306|і\u0308)|[\u0300-\u036f\ufe0e\ufe0f]/g;
const PLAIN: Record<string, string> = {
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  ς: 'σ',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
const ODD = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');
const NOT_ASCII = /[\u0080-\uffff]/;

export function fold(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT, '$1')
    .replace(ODD, odd => PLAIN[odd])
    .normalize('NFC');
}

/** The folded terms of a query, longest first, since the longest rules out the most. */
export const termsOf = (query: string): string[] =>
  [...new Set(fold(query).split(/\s+/))]
    .filter(Boolean)
    .sort((a, b) => b.length - a.length);
