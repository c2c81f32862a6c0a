import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputInstance } from 'react-native';

import { useCurrentUser } from '@/api';
import { BottomBar, IconButton, Input, showToast, Text, useAnnouncement } from '@/components/ui';
import { pickImages } from '@/features/uploads';
import { countCharacters } from '@/lib/text';
import { createThemedStyles, MAX_CONTROL_FONT_SCALE, sizes, spacing } from '@/theme';

import { useMentionSuggestions } from '../../hooks/useMentionSuggestions';
import {
  isDraftSendable,
  MAX_IMAGE_COUNT,
  MAX_MESSAGE_LENGTH,
  submitDraft,
} from '../../lib/submitDraft';
import { getChatClient } from '../../store/chatClientStore';
import {
  getComposerDraft,
  updateComposerDraft,
  useComposerDraft,
} from '../../store/composerDrafts';
import { DraftImages } from './DraftImages';
import { DraftLinkPreview } from './DraftLinkPreview';
import { DraftTarget } from './DraftTarget';
import { MentionPicker } from './MentionPicker';

/** The only part of a chat that subscribes to the draft, so that typing renders nothing else. */
export function Composer({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const user = useCurrentUser();
  const inputRef = useRef<TextInputInstance>(null);
  const draft = useComposerDraft(conversationId);
  const mentions = useMentionSuggestions(conversationId, draft);
  const { text, images, replyTo, editedMessage } = draft;
  const excessCharacterCount = countCharacters(text) - MAX_MESSAGE_LENGTH;
  const lengthError =
    excessCharacterCount > 0 ? t('composer.tooLong', { count: excessCharacterCount }) : undefined;
  useAnnouncement(lengthError);

  const targetId = (editedMessage ?? replyTo)?.id;
  useEffect(() => {
    if (targetId) inputRef.current?.focus();
  }, [targetId]);

  function changeText(nextText: string): void {
    updateComposerDraft(conversationId, { text: nextText });
    if (nextText !== '' && !editedMessage) getChatClient()?.typing.reportTyping(conversationId);
  }

  async function attachImages(): Promise<void> {
    const limit = MAX_IMAGE_COUNT - images.length;
    if (limit === 0) {
      return showToast({ message: t('composer.photoLimit', { count: MAX_IMAGE_COUNT }) });
    }
    const pickedImages = await pickImages({ limit });
    // The draft may have been sent or changed while the photos were being resized.
    const allImages = [...getComposerDraft(conversationId).images, ...pickedImages];
    updateComposerDraft(conversationId, { images: allImages.slice(0, MAX_IMAGE_COUNT) });
  }

  return (
    <>
      {mentions.users.length > 0 && (
        <MentionPicker users={mentions.users} onSelect={mentions.selectUser} />
      )}
      <BottomBar style={styles.bar}>
        <DraftTarget conversationId={conversationId} draft={draft} />
        <DraftLinkPreview conversationId={conversationId} draft={draft} />
        <DraftImages conversationId={conversationId} images={images} />
        {lengthError ? (
          <Text
            role="alert"
            variant="caption"
            color="error"
            align="center"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {lengthError}
          </Text>
        ) : null}
        <View style={styles.controls}>
          {!editedMessage && (
            <IconButton
              variant="plain"
              icon="image-outline"
              label={t('composer.attach')}
              onPress={() => void attachImages()}
              style={styles.attachButton}
            />
          )}
          <Input
            ref={inputRef}
            multiline
            aria-label={t('composer.label')}
            placeholder={t('composer.label')}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            value={text}
            onChangeText={changeText}
            onSelectionChange={({ nativeEvent }) =>
              mentions.setCursorIndex(nativeEvent.selection.end)
            }
            style={styles.input}
          />
          <IconButton
            variant="filled"
            icon={editedMessage ? 'checkmark' : 'arrow-up'}
            label={editedMessage ? t('common:actions.save') : t('common:actions.send')}
            disabled={!isDraftSendable(draft)}
            onPress={() => void submitDraft(conversationId, user)}
          />
        </View>
      </BottomBar>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { paddingTop: 10, paddingHorizontal: spacing.md },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  attachButton: { marginHorizontal: -spacing.xs },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    lineHeight: 22,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.field,
  },
}));
