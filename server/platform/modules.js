import fs from 'node:fs';
import { OperatorError } from './OperatorError.js';

const importDefault = async (url) => (await import(url.href)).default;

/** The default export of each `.js` file in `directory`, in the order of their names. */
export const importDirectory = (directory) =>
  Promise.all(
    fs
      .readdirSync(directory)
      .filter((name) => name.endsWith('.js') && !name.endsWith('.test.js'))
      .sort()
      .map((name) => importDefault(new URL(name, directory))),
  );

/** The default export of `fileName` from each subdirectory of `directory` that has such a file. */
export const importFromSubdirectories = (directory, fileName) =>
  Promise.all(
    fs
      .readdirSync(directory)
      .sort()
      .map((name) => new URL(`${name}/${fileName}`, directory))
      .filter((url) => fs.existsSync(url))
      .map(importDefault),
  );

/** The operator's own module at `url`, which the `setting` names. It must export each of `functionNames`. */
export async function importSettingsModule(setting, url, functionNames) {
  const loaded = await import(url).catch((error) => {
    throw new OperatorError(`${setting} cannot be loaded: ${error.message}`);
  });
  const missing = functionNames.find((name) => typeof loaded[name] !== 'function');
  if (missing) throw new OperatorError(`${setting} must export a function ${missing}.`);
  return loaded;
}
