/** A card's subtitle with one subject on each line, so that no figure wraps away from its unit. */
export const joinLines = (...lines) => lines.filter(Boolean).join('\n');
