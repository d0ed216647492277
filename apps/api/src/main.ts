import { systemClock } from '@casita/contracts';
import { ConfigError, parseConfig } from './config/app-config';
import { createApp } from './create-app';

try {
  const config = parseConfig(process.env);
  const app = await createApp(config, systemClock);
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await app.listen(config.PORT, config.HOST);
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
