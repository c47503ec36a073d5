import type { NextFunction, Request, RequestHandler, Response } from 'express';
import helmet from 'helmet';

export function securityHeaders(sentryDsn: string | undefined): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", ...(sentryDsn ? [new URL(sentryDsn).origin] : [])],
        fontSrc: ["'self'", 'data:'],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // A laptop at the field serves plain http on its Wi-Fi address.
        upgradeInsecureRequests: null,
      },
    },
    // The operator's other hosts are not ours to decide for.
    strictTransportSecurity: { includeSubDomains: false },
  });
}

export function forbidCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}
