import { Button, Column, EmptyState } from '@casita/ui';
import type { ReactNode } from 'react';
import { Screen } from '../components/screen';
import { useLocale } from '../i18n/locale-context';
import { SessionProviders } from './session-providers';

const ICONS = {
  crash: 'construct-outline',
  notFound: 'compass-outline',
  storageUnavailable: 'lock-closed-outline',
} as const;

interface NoticeProps {
  notice: keyof typeof ICONS;
  onAction(): void;
  onSignOut?(): void;
}

function NoticeContent({ notice, onAction, onSignOut }: NoticeProps): ReactNode {
  const { getText } = useLocale();
  return (
    <Screen kind="standalone">
      <Column isFlexible style={{ justifyContent: 'center' }}>
        <EmptyState
          icon={ICONS[notice]}
          title={getText(`notices.${notice}.title`)}
          message={getText(`notices.${notice}.message`)}
        >
          <Button label={getText(`notices.${notice}.action`)} onPress={onAction} />
          {onSignOut && (
            <Button
              label={getText('settings.signOut')}
              variant="plain"
              isCompact
              onPress={onSignOut}
            />
          )}
        </EmptyState>
      </Column>
    </Screen>
  );
}

/** A full-screen message outside both route groups. */
export function NoticeScreen(props: NoticeProps): ReactNode {
  return (
    <SessionProviders>
      <NoticeContent {...props} />
    </SessionProviders>
  );
}
