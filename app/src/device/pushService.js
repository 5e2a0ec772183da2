/**
 * The module that the build setting HAWSER_PUSH_SERVICE names exports `pushService`. With none set it is null.
 *
 * @typedef {{id: string, title: string, body: string, linkedType: ?string, linkedId: ?string}} PushNotification
 *
 * @typedef {object} PushService
 * @property {() => Promise<{permission: 'granted' | 'denied', token: ?string}>} register Asks for permission if the
 *   system still allows that, and gives this device's token.
 * @property {(listener: (notification: PushNotification) => void) => () => void} onReceive A push has arrived while
 *   the app is open. Returns the function that stops listening.
 * @property {(listener: (notification: PushNotification) => void) => () => void} onOpen The user has tapped a push,
 *   also the one that started the app. Returns the function that stops listening.
 */
export { pushService } from 'hawser-push-service'; // eslint-disable-line import-x/no-unresolved -- Metro resolves it
