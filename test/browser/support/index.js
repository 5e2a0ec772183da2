export { expect } from '@playwright/test';
export {
  button,
  choose,
  chooseFile,
  confirmWith,
  fill,
  goTo,
  isDesk,
  menuAction,
  pickDay,
  press,
  sheet,
  text,
} from './actions.js';
export { expectFinished } from './expectFinished.js';
export { test } from './fixtures.js';
export { goOffline, goOnline } from './link.js';
