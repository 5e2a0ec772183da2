import helmet from 'helmet';
import { settings } from '../settings.js';

export function securityHeaders() {
  const overTls = /^https:/.test(settings.publicUrl);
  return helmet({
    strictTransportSecurity: overTls,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'"],
        // react-native-web writes its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // A picked or downloaded file is shown and read through a blob or data address.
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
  });
}
