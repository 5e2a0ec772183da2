import { jwtDecode } from 'jwt-decode';
import { createStore } from 'zustand/vanilla';
import { secureToken } from '../device/secureToken';
import { reportStorageError } from '../offline/reportStorageError';

/** `userId` is undefined until the keychain has been read, and null while nobody is signed in. */
export const tokenStore = createStore(() => ({ token: null, userId: undefined }));

const hold = (token) => tokenStore.setState({ token, userId: token ? jwtDecode(token).sub : null });

export const currentToken = () => tokenStore.getState().token;

export function setToken(token) {
  hold(token);
  return (token ? secureToken.write(token) : secureToken.erase()).catch(reportStorageError);
}

export async function loadToken() {
  try {
    const token = await secureToken.read();
    hold(token && jwtDecode(token).exp * 1000 > Date.now() ? token : null);
  } catch {
    // A keychain restored onto another phone cannot be read. Signing in again replaces the token.
    hold(null);
  }
}
