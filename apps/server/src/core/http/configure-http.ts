import type { NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import compression from 'compression';
import type { NextFunction, Request, Response } from 'express';
import helmet from 'helmet';

import type { ServerConfig } from '../config/server-config.ts';

const MAX_JSON_BODY_SIZE = '4mb';
const SERVER_PATH = /^\/(api|\.well-known|_expo|assets)(\/|$)/;

function addSecurityHeaders(
  app: NestExpressApplication,
  publicUrl: string
): void {
  const directives = {
    imgSrc: ["'self'", 'data:', 'blob:'],
    connectSrc: ["'self'", 'data:', 'blob:'],
    upgradeInsecureRequests: publicUrl.startsWith('https:') ? [] : null,
  };
  app.use(helmet({ contentSecurityPolicy: { directives } }));
}

/** Without this, iOS may answer a request from its disk cache. A route can override it. */
function disableApiCaching(app: NestExpressApplication): void {
  app.use(
    '/api',
    (_request: Request, response: Response, next: NextFunction) => {
      response.setHeader('Cache-Control', 'no-store');
      next();
    }
  );
}

function serveBrowserBuild(
  app: NestExpressApplication,
  directory: string
): void {
  app.useStaticAssets(directory);
  app.use((request: Request, response: Response, next: NextFunction) => {
    if (request.method !== 'GET' || SERVER_PATH.test(request.path))
      return next();
    response.sendFile('index.html', { root: directory });
  });
}

function serveOpenApiDocument(app: NestExpressApplication): void {
  const options = new DocumentBuilder()
    .setTitle('Railhead')
    .setVersion('1')
    .addBearerAuth()
    .build();
  SwaggerModule.setup(
    'api',
    app,
    () => SwaggerModule.createDocument(app, options),
    {
      ui: false,
      raw: ['json'],
      jsonDocumentUrl: 'api/openapi.json',
    }
  );
}

export function configureHttp(
  app: NestExpressApplication,
  config: ServerConfig
): void {
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  addSecurityHeaders(app, config.PUBLIC_URL);
  disableApiCaching(app);
  app.enableCors({ origin: config.CORS_ORIGINS });
  app.use(compression());
  app.useBodyParser('json', { limit: MAX_JSON_BODY_SIZE });
  app.setGlobalPrefix('api', { exclude: ['.well-known/{*path}'] });
  serveOpenApiDocument(app);
  serveBrowserBuild(app, config.WEB_DIRECTORY);
}
