import type { Language } from '@casita/contracts';
import type { MailContent, MailText } from '../mail/render-mail';

export function createSignInCodeMail(
  language: Language,
  code: string,
  lifetimeMinutes: number,
): MailContent {
  const textByLanguage: Record<Language, MailText> = {
    en: {
      subject: 'Your Casita sign-in code',
      introduction: 'Enter this code in the Casita app to sign in:',
      footer: `It works once, for ${lifetimeMinutes} minutes. Never share it. If you didn't ask for it, you can ignore this e-mail.`,
    },
    es: {
      subject: 'Tu código para iniciar sesión en Casita',
      introduction: 'Escribe este código en la app de Casita para iniciar sesión:',
      footer: `Sirve una sola vez, durante ${lifetimeMinutes} minutos. No lo compartas. Si no lo pediste, puedes ignorar este correo.`,
    },
  };
  return { ...textByLanguage[language], language, code };
}
