const IRREGULAR_PLURALS = new Map(
  Object.entries({
    knives: 'knife',
    leaves: 'leaf',
    loaves: 'loaf',
    halves: 'half',
    shelves: 'shelf',
    scarves: 'scarf',
    feet: 'foot',
    teeth: 'tooth',
    mice: 'mouse',
    men: 'man',
    gases: 'gas',
    lenses: 'lens',
    lens: 'lens',
  }),
);

function singular(word) {
  if (word.length < 4) return word;
  return IRREGULAR_PLURALS.get(word) ?? word.replace(/(?<=ss|sh|ch|..x|..[^h]o)es$|(?<![su])s$/, '');
}

/**
 * One form for a word's singular and plural, in British and American spelling. It need not be a real word, since
 * items and queries both pass through here.
 */
export const wordKey = (word) =>
  singular(word)
    .replace(/(..)(?:ie|y)$/, '$1i')
    .replace(/(?<=...[iy])z(?=e|ing|ation)/, 's')
    .replace(/(?<=...)our(?=$|ed|ing|less)/, 'or')
    .replace(/(?<=.[bt])re(?=$|glass)/, 'er')
    .replace(/lite$/, 'light')
    .replace('sulph', 'sulf');

/** What "weld", "welder", "welded" and "welding" have in common. */
export const wordRoot = (key) =>
  key.replace(/([bdgmnpt])\1(?=(ing|ed)$)/, '$1').replace(/(?<=...)(ing|ed|er|or|en|al|e)$/, '');

/** "two-way" and "2 way" are the same. */
export const NUMBER_WORDS = new Map(
  ['two', 'three', 'four', 'five', 'six', 'seven', 'eight'].map((word, position) => [word, position + 2]),
);

const keysOf = (words) => new Set(words.trim().split(/\s+/).map(wordKey));

/** What follows one of these says what the thing is for or comes with, and is not the thing itself. */
export const LINKING_WORDS = keysOf('for with including incl suitable fits');

/** Words of a requisition line that say nothing about the goods. */
export const FILLER_WORDS = keysOf(`
  the an and or of in on at to by as from per is are be it its this that any we our
  please pls kindly need needed required require urgent urgently asap send approx approximately about
  etc eg ie qty quantity each type size sizes dia diam diameter equivalent equiv similar same
  good best quality brand make model genuine new attached ref impa issa use used only
`);
