import { requestSignInCode } from '@casita/client';
import { signInCodeSchema } from '@casita/contracts';
import { Button } from '@casita/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ErrorBanner } from '../components/error-banner';
import { FormField } from '../components/form-field';
import { Screen } from '../components/screen';
import { ScreenHeader } from '../components/screen-header';
import { showToast, useErrorToast } from '../components/toast';
import { useLocale } from '../i18n/locale-context';
import { useSessionManager } from '../session/session-context';

const formSchema = z.object({ signInCode: signInCodeSchema });

export function SignInCodeScreen(): ReactNode {
  const { getText } = useLocale();
  const manager = useSessionManager();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { signInCode: '' },
  });
  const signIn = useMutation({
    mutationFn: (signInCode: string) => manager.signIn({ email, signInCode }),
  });
  const resend = useMutation({
    mutationFn: () => requestSignInCode(manager.publicHttp, email),
    onSuccess: () => showToast('success', getText('signIn.codeResent')),
    onError: useErrorToast(),
  });
  const submitForm = handleSubmit(({ signInCode }) => signIn.mutate(signInCode));

  return (
    <Screen kind="detail">
      <ScreenHeader
        overline={getText('common.appName')}
        title={getText('signIn.codeTitle')}
        subtitle={getText('signIn.codeSubtitle', { email })}
      />
      <FormField
        control={control}
        name="signInCode"
        label={getText('signIn.code')}
        errorMessage={getText('signIn.codeInvalid')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner error={signIn.error} />
      <Button label={getText('signIn.submit')} isBusy={signIn.isPending} onPress={submitForm} />
      <Button
        label={getText('signIn.resendCode')}
        variant="plain"
        isCompact
        isBusy={resend.isPending}
        onPress={resend.mutate}
      />
    </Screen>
  );
}
