// Text as search compares it: without case, accents, letter width or the curl of quotes.

// The breve of й and the dots of ї make other letters, as Japanese voicing marks do, and stay.
const ACCENT = /(и\u0306|і\u0308)|[\u0300-\u036f\ufe0e\ufe0f]/g;
const PLAIN: Record<string, string> = {
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‚': "'",
  ς: 'σ',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
const ODD = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');
/** ASCII and Chinese characters have nothing to fold but case. */
const NEEDS_MORE = /[\u0080-\u4dff\ua000-\uffff]/;

export function fold(text: string): string {
  if (!NEEDS_MORE.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT, '$1')
    .replace(ODD, odd => PLAIN[odd])
    .normalize('NFC');
}

/** The folded terms of a query, longest first, since the longest rules out the most. */
export function termsOf(query: string): string[] {
  const terms = fold(query).match(/\S+/g) ?? [];
  return terms.length > 1 ? terms.sort((a, b) => b.length - a.length) : terms;
}
