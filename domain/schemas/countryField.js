import * as z from 'zod/mini';
import { isCountryCode } from '../countries.js';

export const country = z
  .string()
  .check(z.trim(), z.toUpperCase(), z.refine(isCountryCode, 'Choose a country from the list.'));
