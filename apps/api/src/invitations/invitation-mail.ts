import { formatInvitationCode, type Language, type Unit } from '@casita/contracts';
import type { MailContent, MailText } from '../mail/render-mail';
import type { InvitationRow } from './invitations.table';

export function createInvitationMail(
  { displayName, language, expiresAt }: InvitationRow,
  { propertyName, label, timezone }: Unit,
  invitationCode: string,
  publicUrl: string,
): MailContent {
  const code = formatInvitationCode(invitationCode);
  const url = `${publicUrl}/invitations/open?code=${code}`;
  const expiryDate = new Date(expiresAt).toLocaleDateString(language, {
    dateStyle: 'long',
    timeZone: timezone,
  });
  const textByLanguage: Record<Language, MailText> = {
    en: {
      subject: `Your Casita invitation from ${propertyName}`,
      introduction: `Hi ${displayName}, ${propertyName} invites you to control your home (${label}) with the free Casita app. Open the app, tap "I have an invitation" and enter this code:`,
      link: { label: 'Open in Casita', url },
      footer: `The code works once, until ${expiryDate}. It gives access to your home, so don't forward this e-mail.`,
    },
    es: {
      subject: `Tu invitación a Casita de ${propertyName}`,
      introduction: `Hola, ${displayName}: ${propertyName} te invita a controlar tu hogar (${label}) con la app gratuita Casita. Abre la app, toca "Tengo una invitación" y escribe este código:`,
      link: { label: 'Abrir en Casita', url },
      footer: `El código sirve una sola vez, hasta el ${expiryDate}. Da acceso a tu hogar, así que no reenvíes este correo.`,
    },
  };
  return { ...textByLanguage[language], language, code };
}
