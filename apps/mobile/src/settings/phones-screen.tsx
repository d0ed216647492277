import { useRevokeSession, useSessions } from '@casita/client';
import type { SessionSummary } from '@casita/contracts';
import { Badge, Banner, Card, ListRow } from '@casita/ui';
import type { ReactNode } from 'react';
import { ConfirmButton } from '../components/confirm-button';
import { ResourcePlaceholder } from '../components/resource-placeholder';
import { Screen } from '../components/screen';
import { ScreenHeader } from '../components/screen-header';
import { useErrorToast } from '../components/toast';
import { useLocale } from '../i18n/locale-context';
import { useNow } from '../services/use-now';

function PhoneCard({ session }: { session: SessionSummary }): ReactNode {
  const { getText, formatTimeAgo } = useLocale();
  const revocation = useRevokeSession();
  const showError = useErrorToast();
  const now = useNow();
  const name = session.phoneName ?? getText('phones.unnamed');
  return (
    <Card>
      <ListRow
        icon="phone-portrait-outline"
        title={name}
        subtitle={getText('phones.lastUsed', { timeAgo: formatTimeAgo(session.lastUsedAt, now) })}
        badge={session.isCurrent && <Badge label={getText('phones.current')} tone="success" />}
      />
      {!session.isCurrent && (
        <ConfirmButton
          label={getText('settings.signOut')}
          accessibilityLabel={`${getText('settings.signOut')}: ${name}`}
          variant="tonal"
          isCompact
          isBusy={revocation.isPending}
          confirmTitle={getText('phones.signOutTitle', { name })}
          confirmMessage={getText('phones.signOutMessage')}
          confirmLabel={getText('settings.signOutAction')}
          onPress={() => revocation.mutate(session.id, { onError: showError })}
        />
      )}
    </Card>
  );
}

export function PhonesScreen(): ReactNode {
  const { getText } = useLocale();
  const sessions = useSessions();
  return (
    <Screen kind="detail" onRefresh={sessions.refetch}>
      <ScreenHeader
        overline={getText('settings.account')}
        title={getText('phones.title')}
        subtitle={getText('phones.subtitle')}
      />
      {!sessions.data && <ResourcePlaceholder resource={sessions} />}
      {sessions.data?.map((session) => (
        <PhoneCard key={session.id} session={session} />
      ))}
      <Banner tone="info" icon="information-circle-outline" message={getText('phones.lostHint')} />
    </Screen>
  );
}
