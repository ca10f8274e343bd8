import * as v from 'valibot';
import { problem } from '../calls/refusals';
import { lineField } from '../fields';

export const NICKNAME_LENGTH = { min: 2, max: 20 };

const PICTURE = String.raw`\p{Extended_Pictographic}[\uFE0F\p{Emoji_Modifier}]?`;
const EMOJI = new RegExp(
  String.raw`${PICTURE}(?:\u200D${PICTURE})*|\p{Regional_Indicator}{2}`,
  'gu',
);
const ACCENTED = /([a-z])[\u0300-\u0333]{1,2}/g;

// Only listed letters are allowed, which leaves out the invisible Hangul fillers and every
// alphabet, such as Cyrillic or small capitals, that can pass for Latin.
const LATIN = 'a-z0-9æøœł';
const HANGUL = '\u1100-\u1112\u1161-\u1175\u11A8-\u11C2';
const KANA_AND_HANJA = '\u3005\u3041-\u309A\u30A1-\u30FC\u4E00-\u9FFF';
const LETTERS = new RegExp(`^[${LATIN}${HANGUL}${KANA_AND_HANJA}]*$`);
const PUNCTUATION = /[ _.\-&'’!?~·♡☆]/g;

/** Ticks, seals, shields, and discs that could pass for the brass button. */
const BADGES = /[✓✔✅☑🗸🗹√⍻®™Ⓜ㊗㊙🔰🛡🎖🏅🥇🏵🔘🟠🟡🟤🔵🔶🔷🔸🔹💠🪙]/u;

const STAFF_WORDS =
  '운영자|운영팀|운영진|관리자|고객센터|공식인증|정품인증|인증된|인증됨|인증셀러|인증판매';
const POSING = new RegExp(
  [
    'd[a4]nch[uv]',
    // 단추, also when spelt in single letters or with their look-alikes.
    '[ㄷc匚][ㅏト卜][ㄴ\u11ABl][ㅊ大][ㅜt丁]',
    STAFF_WORDS,
    'ver[i1l]f[i1l]ed|^admin(istrator)?$',
  ]
    .join('|')
    .normalize('NFKD'),
);

/** Lower case alone would keep ß apart from ss. */
const fold = (nickname: string) => nickname.normalize('NFKC').toUpperCase().toLowerCase();

/** Emoji that spell, such as 🅰️ and the halves of a flag. Each range runs from A to Z. */
const BOXED_LETTER = /[\u{1F170}-\u{1F189}\u{1F1E6}-\u{1F1FF}]\uFE0F?/gu;

function unboxed(letter: string): string {
  const point = letter.codePointAt(0) ?? 0;
  return String.fromCharCode(0x61 + point - (point < 0x1f1e6 ? 0x1f170 : 0x1f1e6));
}

/** What a name reads as: its letters, without accents, emoji or punctuation between them. */
const lettersOf = (nickname: string) =>
  fold(nickname)
    .replace(BOXED_LETTER, unboxed)
    .replace(EMOJI, '')
    .normalize('NFKD')
    .replace(ACCENTED, '$1')
    .replace(PUNCTUATION, '');

const hasHiddenCharacter = (typed: string) =>
  /[\p{C}\p{Default_Ignorable_Code_Point}]/u.test(typed.trim().replace(EMOJI, ''));

export const nicknameField = v.pipe(
  v.string(problem('required')),
  v.check((typed) => !BADGES.test(typed), problem('nickname_imitates')),
  v.check((typed) => !hasHiddenCharacter(typed), problem('nickname_characters')),
  lineField(NICKNAME_LENGTH),
  v.check(
    (nickname) =>
      LETTERS.test(lettersOf(nickname)) && fold(nickname).replace(PUNCTUATION, '') !== '',
    problem('nickname_characters'),
  ),
  v.check((nickname) => !POSING.test(lettersOf(nickname)), problem('nickname_imitates')),
);

/** The id under which a nickname is claimed. Firestore reserves ids such as `__a__`. */
export const nicknameKey = (nickname: string): string => fold(nickname).replace(/^_/, '%5F');
