import { convertHangulToQwerty, disassemble } from 'es-hangul';

/** Keyboards join two typed initials, ㅂ and ㅅ, into one letter, ㅄ. */
const JOINED_CONSONANTS = /[ㄳㄵㄶㄺ-ㅀㅄ]/g;

/** Spaces, ASCII punctuation, invisible marks, and the dots that a Cheonjiin keypad shows inside a vowel. */
const IGNORED = /[\s!-/:-@[-`{-~·\u200b-\u200f\u119e\u11a2]/g;

/** Text without what a match ignores: case, spaces, punctuation, width and Unicode form. Safe inside a RegExp. */
export function fold(text: string): string {
  return text.replace(JOINED_CONSONANTS, disassemble).normalize('NFKC').toLowerCase().replace(IGNORED, '');
}

const keysByLetter = new Map<number, string>();

/** The keys that type a text on a two-set keyboard, whichever language it was left in: 삼성 is tkatjd. */
export function keysOf(text: string): string {
  const keys = [];
  for (let at = 0; at < text.length; at++) {
    const letter = text.charCodeAt(at);
    if (!keysByLetter.has(letter)) keysByLetter.set(letter, convertHangulToQwerty(text[at]!).toLowerCase());
    keys.push(keysByLetter.get(letter));
  }
  return keys.join('');
}
