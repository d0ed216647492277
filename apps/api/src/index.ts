export { type AppConfig, parseConfig } from './config/app-config';
export { createApp } from './create-app';
