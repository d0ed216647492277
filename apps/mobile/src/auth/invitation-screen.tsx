import { validateInvitation } from '@casita/client';
import { INVITATION_CODE_LENGTH, invitationCodeSchema } from '@casita/contracts';
import { Button } from '@casita/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormField } from '../components/form-field';
import { Screen } from '../components/screen';
import { ScreenHeader } from '../components/screen-header';
import { useLocale } from '../i18n/locale-context';
import { useSessionManager } from '../session/session-context';
import { InvitationError } from './invitation-error';

const formSchema = z.object({ code: invitationCodeSchema.length(INVITATION_CODE_LENGTH) });

export function InvitationScreen(): ReactNode {
  const { getText } = useLocale();
  const { publicHttp } = useSessionManager();
  const linkedCode = useLocalSearchParams<{ code?: string }>().code;
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });
  const {
    mutate: validateCode,
    error,
    isPending,
  } = useMutation({
    mutationFn: (code: string) => validateInvitation(publicHttp, code),
    onSuccess: (preview, invitationCode) =>
      router.push({ pathname: '/sign-in', params: { ...preview, invitationCode } }),
  });
  const submitForm = handleSubmit(({ code }) => validateCode(code));

  useEffect(() => {
    if (!linkedCode) return;
    setValue('code', linkedCode);
    validateCode(linkedCode);
  }, [linkedCode, setValue, validateCode]);

  return (
    <Screen kind="detail">
      <ScreenHeader
        overline={getText('common.appName')}
        title={getText('invitation.title')}
        subtitle={getText('invitation.subtitle')}
      />
      <FormField
        control={control}
        name="code"
        label={getText('invitation.code')}
        errorMessage={getText('invitation.codeInvalid')}
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        autoFocus={!linkedCode}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <InvitationError error={error} />
      <Button label={getText('common.continue')} isBusy={isPending} onPress={submitForm} />
    </Screen>
  );
}
