// The one rule for text that people type or paste.

// What Unicode says to draw as nothing. The blank Braille cell looks the same but counts as a symbol.
const UNSEEN = '\\p{Default_Ignorable_Code_Point}\\p{Cf}\\u2800';
const UNSEEN_CHARACTERS = new RegExp(`[${UNSEEN}]`, 'gu');
const VISIBLE = `[^${UNSEEN}\\p{White_Space}\\p{Cc}]`;
// A variation selector or a flag's tags complete the emoji before them.
const EMOJI_TAIL = '\\p{Variation_Selector}?[\\u{e0020}-\\u{e007f}]*';
const VISIBLE_SPAN = new RegExp(
  `${VISIBLE}(?:.*${VISIBLE})?${EMOJI_TAIL}`,
  'su',
);

// Emoji and some scripts are spelt with joiners, selectors and tags.
const SPELLING = '\\p{Join_Control}\\p{Variation_Selector}\\p{Emoji_Component}';
const DISGUISE = new RegExp(
  `(?![${SPELLING}])[${UNSEEN}\\p{Cc}\\p{Zl}\\p{Zp}]`,
  'u',
);

/** Whether one line of text holds an unseen character that its spelling does not need. */
export const hidesCharacters = text => DISGUISE.test(text);

/** The form in which text is stored, measured and compared: NFC, from its first visible character to its last. */
export const cleanText = text =>
  VISIBLE_SPAN.exec(text.normalize('NFC'))?.[0] ?? '';

/** Length in code points, which is how JSON Schema counts too. */
export const textLength = text => [...cleanText(text)].length;

/** Text without the differences that typing and pasting introduce: width, case, spacing and unseen characters. */
export const foldText = text =>
  text
    .replace(UNSEEN_CHARACTERS, '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\p{White_Space}\p{Cc}]+/gu, ' ')
    .trim();

/** Only the folded letters and digits: a code without whatever was typed between and around it. */
export const lettersAndDigits = text =>
  foldText(text).replace(/[^\p{L}\p{N}]/gu, '');
