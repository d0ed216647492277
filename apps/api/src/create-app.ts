import 'reflect-metadata';
import { type Clock, MAX_JSON_BYTES } from '@casita/contracts';
import { NestFactory } from '@nestjs/core';
import { ExpressAdapter, type NestExpressApplication } from '@nestjs/platform-express';
import type { NextFunction, Request, Response } from 'express';
import helmet from 'helmet';
import { type DestinationStream, pino } from 'pino';
import { AppModule } from './app.module';
import { createNestLogger, createRequestLogger } from './common/logging';
import type { AppConfig } from './config/app-config';

// Longer than a reverse proxy's idle timeout, so the proxy closes an idle connection first.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

/** Responses hold PINs and keys, which a phone's HTTP cache would write to disk. */
function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

export async function createApp(
  config: AppConfig,
  clock: Clock,
  logDestination?: DestinationStream,
): Promise<NestExpressApplication> {
  const logger = pino({ level: config.LOG_LEVEL }, logDestination);
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.register(config, clock, logger),
    new ExpressAdapter(),
    { logger: createNestLogger(logger), bodyParser: false, abortOnError: false },
  );
  app.set('trust proxy', config.TRUST_PROXY);
  app.set('etag', false);
  app.use(createRequestLogger(logger), helmet(), disableCaching);
  app.useBodyParser('json', { limit: MAX_JSON_BYTES });
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  app.getHttpServer().once('listening', () => {
    logger.info({ address: app.getHttpServer().address() }, 'API listening');
  });
  return app;
}
