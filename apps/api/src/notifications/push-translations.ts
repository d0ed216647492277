import type { Language, SensorKind } from '@casita/contracts';
import type { UnlockNotice } from '../lock-activity/lock-activity.table';

export interface PushText {
  title: string;
  message: string;
}

export interface PushTranslations {
  dateLocale: string;
  sensorAlert: Record<SensorKind, (deviceName: string) => PushText>;
  reminderPrefix: string;
  selfTestSuffix: string;
  doorUnlock: Record<UnlockNotice, (deviceName: string, guestName: string) => PushText>;
  formatReplyTitle(subject: string): string;
  formatSensorOffline(deviceName: string): PushText;
  formatLowBattery(deviceName: string): PushText;
  formatLowTemperature(deviceName: string, temperature: string): PushText;
  hubOffline: PushText;
  hubRecovered: PushText;
  testAlert: PushText;
}

const en: PushTranslations = {
  dateLocale: 'en-US',
  sensorAlert: {
    smoke: (name) => ({
      title: 'Smoke detected',
      message: `${name}: leave now, then call emergency services.`,
    }),
    co: (name) => ({
      title: 'Carbon monoxide detected',
      message: `${name}: get to fresh air now, then call emergency services.`,
    }),
    flood: (name) => ({
      title: 'Water leak detected',
      message: `${name}: shut off the water if it's safe, and call your property.`,
    }),
    contact: (name) => ({ title: 'Door or window opened', message: name }),
  },
  reminderPrefix: 'Still active: ',
  selfTestSuffix: ' (detector test)',
  doorUnlock: {
    guest: (name, guestName) => ({
      title: 'Your guest has arrived',
      message: `${guestName} unlocked ${name} with a guest PIN.`,
    }),
    unknown_credential: (name) => ({
      title: 'Door unlocked',
      message: `${name} was unlocked with a code or key that Casita can't match to a resident.`,
    }),
    unrequested: (name) => ({
      title: 'Door unlocked remotely',
      message: `${name} was unlocked with no request in progress. Check your door.`,
    }),
  },
  formatReplyTitle: (subject) => `Support replied: ${subject}`,
  formatSensorOffline: (name) => ({
    title: 'Sensor offline',
    message: `${name} isn't responding, so it can't alert you. Tell your property.`,
  }),
  formatLowBattery: (name) => ({
    title: 'Low battery',
    message: `${name} needs a new battery soon.`,
  }),
  formatLowTemperature: (name, temperature) => ({
    title: 'Your home is very cold',
    message: `${name} reads ${temperature}. Turn on the heat so the pipes don't freeze.`,
  }),
  hubOffline: {
    title: 'Your home is offline',
    message: "Alerts can't reach you until the hub reconnects. Check its power and internet.",
  },
  hubRecovered: { title: 'Your home is back online', message: 'Alerts can reach you again.' },
  testAlert: {
    title: 'Test alert',
    message: 'This is only a test. Smoke, CO and leak alerts will arrive like this.',
  },
};

const es: PushTranslations = {
  dateLocale: 'es-419',
  sensorAlert: {
    smoke: (name) => ({
      title: 'Humo detectado',
      message: `${name}: sal de inmediato y llama a emergencias.`,
    }),
    co: (name) => ({
      title: 'Monóxido de carbono detectado',
      message: `${name}: sal al aire libre de inmediato y llama a emergencias.`,
    }),
    flood: (name) => ({
      title: 'Fuga de agua detectada',
      message: `${name}: cierra la llave de paso si es seguro y llama a la administración.`,
    }),
    contact: (name) => ({ title: 'Se abrió una puerta o ventana', message: name }),
  },
  reminderPrefix: 'Alerta aún activa: ',
  selfTestSuffix: ' (prueba del detector)',
  doorUnlock: {
    guest: (name, guestName) => ({
      title: 'Llegó tu visita',
      message: `${guestName} abrió ${name} con un PIN de visita.`,
    }),
    unknown_credential: (name) => ({
      title: 'Se abrió tu puerta',
      message: `${name} se abrió con un código o una llave que Casita no puede asociar a un residente.`,
    }),
    unrequested: (name) => ({
      title: 'Tu puerta se abrió a distancia',
      message: `${name} se abrió sin una solicitud en curso. Revisa tu puerta.`,
    }),
  },
  formatReplyTitle: (subject) => `Soporte respondió: ${subject}`,
  formatSensorOffline: (name) => ({
    title: 'Sensor sin conexión',
    message: `${name} no responde y no podrá alertarte. Avisa a la administración.`,
  }),
  formatLowBattery: (name) => ({
    title: 'Batería baja',
    message: `${name} necesitará una batería nueva pronto.`,
  }),
  formatLowTemperature: (name, temperature) => ({
    title: 'Tu hogar está muy frío',
    message: `${name} marca ${temperature}. Enciende la calefacción para que no se congelen las tuberías.`,
  }),
  hubOffline: {
    title: 'Tu hogar está sin conexión',
    message:
      'No recibirás alertas hasta que el hub se reconecte. Revisa que tenga corriente e internet.',
  },
  hubRecovered: {
    title: 'Tu hogar volvió a conectarse',
    message: 'Ya puedes recibir alertas de nuevo.',
  },
  testAlert: {
    title: 'Alerta de prueba',
    message: 'Es solo una prueba. Así llegarán las alertas de humo, CO y fugas.',
  },
};

export const PUSH_TRANSLATIONS: Record<Language, PushTranslations> = { en, es };
