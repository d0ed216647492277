import { useLockActivity } from '@casita/client';
import type { LockActivity } from '@casita/contracts';
import { Button, Card, ListRow, Text } from '@casita/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Section } from '../components/section';
import { joinDetails } from '../i18n/locale';
import { useLocale } from '../i18n/locale-context';
import { useNow } from '../services/use-now';

const PREVIEW_COUNT = 3;

export function ActivityRow({ entry }: { entry: LockActivity }): ReactNode {
  const { getText, formatDayAndTime } = useLocale();
  const now = useNow();
  const { action, actorName, source, occurredAt } = entry;
  return (
    <ListRow
      icon={action === 'lock' ? 'lock-closed-outline' : 'lock-open-outline'}
      tone={action === 'lock' ? 'success' : 'warning'}
      title={
        actorName
          ? getText(`activity.byActor.${action}`, { name: actorName })
          : getText(`activity.anonymous.${action}`)
      }
      subtitle={joinDetails(
        source !== 'unknown' && getText(`activity.sources.${source}`),
        formatDayAndTime(occurredAt, now),
      )}
    />
  );
}

export function RecentActivity({ lockId }: { lockId: string }): ReactNode {
  const { getText } = useLocale();
  const { data: entries, error } = useLockActivity(lockId);
  const placeholderKey = error ? 'common.availableOnline' : 'common.loading';
  return (
    <Section title={getText('activity.title')}>
      <Card>
        {!entries?.length && (
          <Text variant="small" tone="muted">
            {getText(entries ? 'activity.empty' : placeholderKey)}
          </Text>
        )}
        {entries?.slice(0, PREVIEW_COUNT).map((entry) => (
          <ActivityRow key={entry.id} entry={entry} />
        ))}
        {entries && entries.length > PREVIEW_COUNT && (
          <Button
            label={getText('activity.seeAll')}
            variant="plain"
            isCompact
            onPress={() => router.push(`/lock/${lockId}/activity`)}
          />
        )}
      </Card>
    </Section>
  );
}
