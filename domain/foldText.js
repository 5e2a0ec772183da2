// Letters that Unicode does not split into a plain letter and an accent.
const PLAIN_LETTERS = { ø: 'o', æ: 'ae', œ: 'oe', ß: 'ss', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ħ: 'h' };

/** Lower case without accents, so that "Tromsø" and "TROMSO" compare equal. */
export const foldText = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øæœßłđðþıħ]/g, (letter) => PLAIN_LETTERS[letter]);
