import { requestSignInCode } from '@casita/client';
import { type InvitationPreview, signInCodeRequestSchema } from '@casita/contracts';
import { Button } from '@casita/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ErrorBanner } from '../components/error-banner';
import { FormField } from '../components/form-field';
import { Screen } from '../components/screen';
import { ScreenHeader } from '../components/screen-header';
import { joinDetails } from '../i18n/locale';
import { useLocale } from '../i18n/locale-context';
import { useSessionManager } from '../session/session-context';

type SignInParams = Partial<InvitationPreview & { invitationCode: string }>;

/** With an invitation, the address completes the sign-in. Without one, it receives a code. */
export function SignInScreen(): ReactNode {
  const { getText } = useLocale();
  const manager = useSessionManager();
  const { invitationCode, propertyName, unitLabel, maskedEmail } =
    useLocalSearchParams<SignInParams>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInCodeRequestSchema),
    defaultValues: { email: '' },
  });
  const {
    mutate: submitEmail,
    error,
    isPending,
  } = useMutation({
    async mutationFn(email: string) {
      if (invitationCode) return manager.signIn({ email, invitationCode });
      await requestSignInCode(manager.publicHttp, email);
      router.push({ pathname: '/sign-in-code', params: { email } });
    },
  });
  const submitForm = handleSubmit(({ email }) => submitEmail(email));

  return (
    <Screen kind="detail">
      <ScreenHeader
        overline={invitationCode ? joinDetails(propertyName, unitLabel) : getText('common.appName')}
        title={getText(invitationCode ? 'signIn.invitedTitle' : 'signIn.returningTitle')}
        subtitle={
          maskedEmail
            ? getText('signIn.invitedSubtitle', { maskedEmail })
            : getText('signIn.returningSubtitle')
        }
      />
      <FormField
        control={control}
        name="email"
        label={getText('signIn.email')}
        errorMessage={getText('signIn.emailInvalid')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner error={error} />
      <Button
        label={getText(invitationCode ? 'signIn.submit' : 'signIn.sendCode')}
        isBusy={isPending}
        onPress={submitForm}
      />
    </Screen>
  );
}
