import { describe, expect, it } from 'vitest';
import { parseConfig } from './app-config';

const validEnvironment = {
  PUBLIC_URL: 'https://casita.example',
  DATA_DIRECTORY: 'data',
  SESSION_SECRET: 's'.repeat(32),
  PLATFORM_API_KEY: 'p'.repeat(32),
  ENCRYPTION_KEY: Buffer.alloc(32).toString('base64'),
  MQTT_URL: 'mqtt://broker.example:1883',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Casita <hello@casita.example>',
  PUSH_GATEWAY_URL: 'http://gorush.example:8088',
  IOS_BUNDLE_ID: 'app.casita.resident',
  TRUST_PROXY: '1',
};

describe('parseConfig', () => {
  it('defaults PORT to 4000', () => {
    expect(parseConfig({ ...validEnvironment, PORT: '' }).PORT).toBe(4000);
  });

  it('removes whitespace and a trailing slash from a URL', () => {
    const config = parseConfig({ ...validEnvironment, PUBLIC_URL: ' https://casita.example/\r' });

    expect(config.PUBLIC_URL).toBe('https://casita.example');
  });

  it.each(Object.keys(validEnvironment))('names %s when it is missing', (name) => {
    expect(() => parseConfig({ ...validEnvironment, [name]: undefined })).toThrow(
      `${name}: is required`,
    );
  });

  it.each([
    ['SESSION_SECRET', 'short'],
    ['PLATFORM_API_KEY', 'short'],
    ['ENCRYPTION_KEY', Buffer.alloc(16).toString('base64')],
    ['MQTT_URL', 'http://broker.example'],
    ['MAIL_FROM', 'Casita'],
    ['TRUST_PROXY', 'true'],
    ['PORT', '70000'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => parseConfig({ ...validEnvironment, [name]: value })).toThrow(`${name}:`);
  });
});
