export * from './dev-backend';
