const CHOICE = /\{([^{}]*)\}/;

/** The names that a pattern stands for: `{a|b}` gives one for each choice. */
export function expandPattern(pattern) {
  let names = [''];
  // Splitting leaves plain text, which is a choice of one, between the choices.
  for (const part of pattern.split(CHOICE)) {
    const [starts, options] = [names, part.split('|')];
    names = [];
    for (const start of starts) for (const option of options) names.push(start + option);
  }
  return names;
}

export const namePatterns = ({ name, made }) => made?.map((variant) => `${name}, ${variant}`) ?? [name];

export const itemNames = (family) => namePatterns(family).flatMap(expandPattern);
