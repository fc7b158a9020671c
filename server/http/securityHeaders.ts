import type { HelmetOptions } from 'helmet';

import type { Config } from '../config';

const SELF = "'self'";
const NONE = "'none'";

export const securityHeaders = ({ publicUrl, europeana }: Config): HelmetOptions => ({
  strictTransportSecurity: publicUrl?.protocol === 'https:' && { includeSubDomains: false },
  xFrameOptions: { action: 'deny' },
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      // react-native-web writes its styles into the page.
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, 'data:', 'https://*.europeana.eu', europeana.url.origin],
      // Stored clips, and podcasts, which their publishers redirect from host to host.
      mediaSrc: [SELF, 'blob:', 'https:'],
      objectSrc: [NONE],
      baseUri: [NONE],
      formAction: [SELF],
      frameAncestors: [NONE],
    },
  },
});
