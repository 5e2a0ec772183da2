// What a build gets when HAWSER_PUSH_SERVICE names no module.
export const pushService = null;
