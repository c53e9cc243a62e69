/** The form in which text is stored, measured and compared. */
export const cleanText = text => text.normalize('NFC').trim();

/** Length in code points, which is how JSON Schema counts too. */
export const textLength = text => [...cleanText(text)].length;

/** Text with the differences that typing introduces removed: width, case and spacing. */
export const foldText = text =>
  text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
