const CHOICE = /\{([^{}]*)\}/;

function expandPattern(pattern) {
  const choice = CHOICE.exec(pattern);
  if (!choice) return [pattern];
  const before = pattern.slice(0, choice.index);
  const endings = expandPattern(pattern.slice(choice.index + choice[0].length));
  return choice[1].split('|').flatMap((option) => endings.map((ending) => before + option + ending));
}

/** A family's item names. `{a|b}` in a pattern of `made` gives an item for each choice. */
export function itemNames({ name, made }) {
  return made ? made.flatMap(expandPattern).map((variant) => `${name}, ${variant}`) : [name];
}
