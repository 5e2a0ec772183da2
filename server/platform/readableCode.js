import { randomInt } from 'node:crypto';

// No 0, O, 1, I or L: a code gets read out and copied by hand.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const readableCode = () => Array.from({ length: 8 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
