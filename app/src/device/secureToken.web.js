export const TOKEN_KEY = 'hawser.token';

// A browser has no keychain. The server's content policy lets no script but the app's own run on this origin.
export const secureToken = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  erase: async () => localStorage.removeItem(TOKEN_KEY),
};
