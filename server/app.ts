import { constants } from 'node:zlib';
import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import type { Settings } from './config/settings';
import { requireCaller } from './http/caller';
import { answerError, refuseUnknownPath } from './http/errors';
import { forbidCaching, securityHeaders } from './http/headers';
import { jsonBody } from './http/jsonBody';
import { accountRoutes } from './routes/account';
import { authRoutes } from './routes/auth';
import { entityRoutes } from './routes/entities';
import { healthRoutes } from './routes/health';
import { inviteRoutes } from './routes/invites';
import { leagueRoutes } from './routes/leagues';
import { syncRoutes } from './routes/sync';
import { webRoutes } from './routes/web';
import type { Mailer } from './utils/mailer';

/** Past these, a page shrinks by little and takes several times as long. */
const COMPRESSION = { level: 6, brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 4 } } };

interface AppParts {
  settings: Settings & { webDir?: string };
  mailer: Mailer;
}

export function createApp({ settings, mailer }: AppParts): Express {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', settings.trustProxy);

  app.use(securityHeaders(settings.sentryDsn), forbidCaching, compression(COMPRESSION));
  if (settings.corsOrigins.length > 0)
    app.use(cors({ origin: settings.corsOrigins, maxAge: 7200 }));
  if (settings.webDir) app.use(webRoutes(settings.webDir));
  app.use(healthRoutes(), authRoutes(mailer));

  // Everything below needs a token, which is checked before any body is read.
  app.use(syncRoutes());
  app.use(requireCaller, jsonBody());
  app.use(leagueRoutes(), inviteRoutes(), entityRoutes(), accountRoutes(mailer));

  app.use(refuseUnknownPath, answerError);
  return app;
}
