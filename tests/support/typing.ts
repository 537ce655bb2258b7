import { assemble, disassemble } from 'es-hangul';

/** What a Korean keyboard shows after each key of `text`: ㅅ, 사, 삼, 삼ㅅ, 삼서, 삼성. */
export function keystrokes(text: string): string[] {
  let shown = '';
  return [...disassemble(text)].map((key) => {
    const composing = /[ㄱ-ㅣ]/.test(key) && /[ㄱ-ㅣ가-힣]$/.test(shown);
    shown = composing ? shown.slice(0, -1) + assemble([shown.slice(-1), key]) : shown + key;
    return shown;
  });
}
