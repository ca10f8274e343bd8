const ACCENTS = /[\u0300-\u036f]/g;
const NEITHER_LETTER_NOR_DIGIT = /[^\p{L}\p{N}]/gu;

/** Text without width, accents, case, spaces or punctuation, and with its Hangul composed. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .normalize('NFC')
    .replace(NEITHER_LETTER_NOR_DIGIT, '');

/** An apostrophe, dot or hyphen parts nothing: `Levi's` and `A.P.C.` are one word each. */
export const foldWords = (text: string): string[] =>
  text
    .normalize('NFKC')
    .split(/[\s,/|+#()[\]]+/)
    .map(foldText)
    .filter((word) => word !== '');
