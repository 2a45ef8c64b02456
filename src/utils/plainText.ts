const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const CONTROL = /[\u0000-\u0008\u000b-\u001f\u007f]/g;

/** One spelling for full-width, decomposed and upper-case forms. For reading, never for storing. */
export function foldText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE, '').replace(/\s+/g, ' ').trim().toLowerCase();
}

export function searchForm(text: string): string {
  return foldText(text).replaceAll(' ', '');
}

/** Control characters show as nothing, yet take six bytes each in JSON. */
export function cleanText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(CONTROL, ' ').trim();
}
