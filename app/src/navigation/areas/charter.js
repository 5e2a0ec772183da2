export const charter = {};
