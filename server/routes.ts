import type { FastifyInstance } from 'fastify';

import { addAccountRoutes, addStatusRoute } from './account/routes';
import { addAssociationRoutes } from './auth/association';
import type { Identity } from './auth/Identity';
import {
  addCredentialRoutes,
  addSessionRoutes,
  addSignInRoutes,
  requireCaller,
} from './auth/routes';
import { addContentRoutes } from './content/routes';
import type { Context } from './context';
import { addLimited } from './http/createApp';
import { watchHealth } from './http/health';
import { addEpisodeRoute } from './podcasts/routes';
import { addPushRoutes } from './reminders/routes';
import { addReportRoute } from './reports/routes';
import { addSyncRoute } from './sync/routes';
import { addWebRoutes } from './web/routes';

export function addRoutes(app: FastifyInstance, context: Context, identity: Identity): void {
  const { config } = context;
  const { files, api, signIn } = config.requestsPerMinute;
  const health = watchHealth(app, context);

  addLimited(app, signIn, scope => addSignInRoutes(scope, identity));

  addLimited(app, api, scope => {
    addSessionRoutes(scope, identity.sessions);
    addStatusRoute(scope, context);
    scope.register(async signedIn => {
      requireCaller(signedIn, identity.sessions);
      addAccountRoutes(signedIn, context);
      addCredentialRoutes(signedIn, identity);
      addSyncRoute(signedIn, context);
      addPushRoutes(signedIn, context);
      addEpisodeRoute(signedIn, context);
      addReportRoute(signedIn, context);
    });
  });

  addLimited(app, files, scope => {
    addContentRoutes(scope, context);
    addAssociationRoutes(scope, config.apps);
    addWebRoutes(scope, context);
    scope.get('/health', health);
  });
}
