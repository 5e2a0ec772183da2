let pendingPath = null;

/** A link that is opened once the user has signed in, or has set up a company. */
export const pendingLink = {
  get: () => pendingPath,
  set(path) {
    pendingPath = path;
  },
  clear() {
    pendingPath = null;
  },
};
