import { MAX_MESSAGE_LENGTH, messageBodySchema } from '@casita/contracts';
import { Column, IconButton, MIN_TOUCH_SIZE, Row, TextField } from '@casita/ui';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useLocale } from '../i18n/locale-context';
import { useSession } from '../session/session-context';
import { PhotoAttachments, useIsPickingPhotos } from './photo-attachments';
import type { ReplyDraft } from './ticket-drafts';

const EMPTY_DRAFT: ReplyDraft = { body: '', photoKeys: [] };

export function MessageComposer({ ticketId }: { ticketId: string }): ReactNode {
  const { getText, formatNumber } = useLocale();
  const { drafts, outbox } = useSession();
  const draft = useStore(drafts.replyStore, (replies) => replies[ticketId] ?? EMPTY_DRAFT);
  const [isAttaching, setIsAttaching] = useState(false);
  const isPickingPhotos = useIsPickingPhotos();
  const validBody = messageBodySchema.safeParse(draft.body).data;
  const isTooLong = !validBody && draft.body.trim() !== '';
  const hasPhotos = draft.photoKeys.length > 0;

  function updateDraft(changes: Partial<ReplyDraft>): void {
    drafts.replyStore.setState((replies) => ({
      [ticketId]: { ...EMPTY_DRAFT, ...replies[ticketId], ...changes },
    }));
  }

  function sendDraft(): void {
    if (!validBody) return;
    outbox.sendMessage(ticketId, { body: validBody, photoKeys: draft.photoKeys });
    drafts.replyStore.setState({ [ticketId]: undefined });
    setIsAttaching(false);
  }

  return (
    <>
      {(isAttaching || hasPhotos) && (
        <PhotoAttachments
          photoKeys={draft.photoKeys}
          onChange={(photoKeys) => updateDraft({ photoKeys })}
        />
      )}
      <Row gap="sm" style={styles.row}>
        <IconButton
          icon="camera-outline"
          accessibilityLabel={getText('photos.attach')}
          onPress={() => setIsAttaching(!isAttaching)}
        />
        <Column isFlexible>
          <TextField
            label={getText('thread.message')}
            isLabelHidden
            placeholder={getText(hasPhotos ? 'thread.photoNeedsText' : 'thread.message')}
            errorMessage={
              isTooLong
                ? getText('thread.tooLong', { maxLength: formatNumber(MAX_MESSAGE_LENGTH) })
                : undefined
            }
            value={draft.body}
            onChangeText={(body) => updateDraft({ body })}
            multiline
            style={styles.input}
          />
        </Column>
        <IconButton
          icon="arrow-up"
          variant="filled"
          accessibilityLabel={getText('thread.send')}
          isDisabled={!validBody || isPickingPhotos}
          onPress={sendDraft}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: { minHeight: MIN_TOUCH_SIZE, maxHeight: 120, paddingVertical: 10 },
});
