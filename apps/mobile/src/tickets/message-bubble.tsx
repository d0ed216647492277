import {
  Button,
  Column,
  Row,
  radius,
  spacing,
  Text,
  Touchable,
  useAnnouncement,
  usePalette,
} from '@casita/ui';
import { Image, type ImageSource } from 'expo-image';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../i18n/locale';
import { useLocale } from '../i18n/locale-context';
import { useSession } from '../session/session-context';
import type { ThreadMessage } from './use-thread';

function FailureActions({ message }: { message: ThreadMessage }): ReactNode {
  const { getText, getErrorText } = useLocale();
  const { outbox, drafts } = useSession();
  useAnnouncement(getText('thread.deliveryStates.failed'));

  function moveToComposer(): void {
    const currentDraft = drafts.replyStore.getState()[message.ticketId];
    const parts = [outbox.withdrawMessage(message.id), currentDraft].filter(
      (part) => part !== undefined,
    );
    const body = parts
      .map((part) => part.body)
      .join('\n')
      .trim();
    drafts.replyStore.setState({
      [message.ticketId]: { body, photoKeys: parts.flatMap(({ photoKeys }) => photoKeys) },
    });
  }

  return (
    <Column gap="xs">
      <Text variant="badge" tone="danger" role="alert">
        {getText('thread.deliveryStates.failed')}
      </Text>
      {message.errorCode !== undefined && (
        <Text variant="caption" tone="neutral">
          {getErrorText(message.errorCode)}
        </Text>
      )}
      <Row gap="xs" style={styles.actions}>
        <Button
          label={getText('thread.retry')}
          icon="refresh"
          variant="outlined"
          isCompact
          onPress={() => outbox.retryMessage(message.id)}
        />
        <Button label={getText('thread.edit')} variant="plain" isCompact onPress={moveToComposer} />
      </Row>
    </Column>
  );
}

interface MessagePhotoProps {
  uri: string;
  isUploaded: boolean;
  accessibilityLabel: string;
  onOpen(source: ImageSource): void;
}

function MessagePhoto({
  uri,
  isUploaded,
  accessibilityLabel,
  onOpen,
}: MessagePhotoProps): ReactNode {
  const placeholderColor = usePalette().tones.neutral.surface;
  const { authorizationHeaders } = useSession().client.http;
  const headers = isUploaded ? authorizationHeaders : undefined;
  const source = useMemo(() => ({ uri, headers }), [uri, headers]);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onOpen(source)}
      style={styles.photoFrame}
    >
      {/* No disk cache, so that sign-out leaves no photo on the phone. */}
      <Image
        source={source}
        cachePolicy="memory"
        alt=""
        style={[styles.photo, { backgroundColor: placeholderColor }]}
      />
    </Touchable>
  );
}

interface MessageBubbleProps {
  message: ThreadMessage;
  onOpenPhoto(source: ImageSource): void;
}

export function MessageBubble({ message, onOpenPhoto }: MessageBubbleProps): ReactNode {
  const { getText, formatTime } = useLocale();
  const { tones, surface, border } = usePalette();
  const isOwn = message.author === 'resident';
  return (
    <Column
      gap="xs"
      style={[
        styles.bubble,
        {
          alignSelf: isOwn ? 'flex-end' : 'flex-start',
          backgroundColor: isOwn ? tones.accent.surface : surface,
          borderColor: border,
        },
      ]}
    >
      {!isOwn && (
        <Text variant="badge" tone="info">
          {getText('tickets.authors.agent')}
        </Text>
      )}
      <Text selectable>{message.body}</Text>
      {message.photoUris.map((uri, index) => (
        <MessagePhoto
          key={uri}
          uri={uri}
          isUploaded={message.deliveryState === 'sent'}
          accessibilityLabel={getText('photos.open', { number: index + 1 })}
          onOpen={onOpenPhoto}
        />
      ))}
      {message.deliveryState === 'failed' ? (
        <FailureActions message={message} />
      ) : (
        <Text variant="caption" tone="neutral">
          {joinDetails(
            formatTime(message.sentAt),
            isOwn && getText(`thread.deliveryStates.${message.deliveryState}`),
          )}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '86%', padding: spacing.md, borderRadius: radius.lg, borderWidth: 1 },
  photoFrame: { minWidth: 200 },
  photo: { height: 150, borderRadius: radius.sm },
  actions: { flexWrap: 'wrap' },
});
