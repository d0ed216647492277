import { Column, spacing, Text } from '@casita/ui';
import type { FlashListRef } from '@shopify/flash-list';
import { FlashList } from '@shopify/flash-list';
import type { ImageSource } from 'expo-image';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ResourcePlaceholder } from '../components/resource-placeholder';
import { getContentPadding } from '../components/screen';
import { useModalState } from '../components/use-modal-state';
import { useLocale } from '../i18n/locale-context';
import { useNow } from '../services/use-now';
import { MessageBubble } from './message-bubble';
import { PhotoViewer } from './photo-viewer';
import { useKeyboardVisibility } from './use-keyboard-visibility';
import { type ThreadMessage, useThread } from './use-thread';

const SCROLL_BEHAVIOR = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.5 };

export function MessageList({ ticketId }: { ticketId: string }): ReactNode {
  const { formatDay } = useLocale();
  const now = useNow();
  const { messages, pages } = useThread(ticketId);
  const [openPhoto, setOpenPhoto] = useModalState<ImageSource | null>(null);
  const listRef = useRef<FlashListRef<ThreadMessage>>(null);

  const isKeyboardVisible = useKeyboardVisibility();

  useEffect(() => {
    if (isKeyboardVisible) listRef.current?.scrollToEnd();
  }, [isKeyboardVisible]);

  function renderMessage({ item, index }: { item: ThreadMessage; index: number }): ReactElement {
    const day = formatDay(item.sentAt, now);
    const previousMessage = messages[index - 1];
    const startsDay = !previousMessage || formatDay(previousMessage.sentAt, now) !== day;
    return (
      <Column gap="md" style={{ paddingTop: spacing.md }}>
        {startsDay && (
          <Text variant="caption" tone="muted" isCentered>
            {day}
          </Text>
        )}
        <MessageBubble message={item} onOpenPhoto={setOpenPhoto} />
      </Column>
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={messages}
        keyExtractor={({ id }) => id}
        renderItem={renderMessage}
        contentContainerStyle={getContentPadding('detail')}
        maintainVisibleContentPosition={SCROLL_BEHAVIOR}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onStartReached={pages.loadMore}
        ListHeaderComponent={pages.data ? null : <ResourcePlaceholder resource={pages} />}
      />
      {openPhoto && <PhotoViewer source={openPhoto} onClose={() => setOpenPhoto(null)} />}
    </>
  );
}
