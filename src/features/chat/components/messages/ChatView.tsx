import { useState, type ReactElement } from 'react';

import { usePrivateFileResolver } from '@/api';
import { ImageViewer, Screen } from '@/components/ui';

import { useOpenConversation } from '../../hooks/useOpenConversation';
import type { Message, OpenConversation } from '../../types';
import { Composer } from '../composer/Composer';
import { UnavailableNotice } from '../composer/UnavailableNotice';
import { ConnectionBanner } from '../ConnectionBanner';
import { ForwardSheet } from '../conversations/ForwardSheet';
import { ChatHeader } from './ChatHeader';
import { ChatHistory } from './ChatHistory';
import type { ImageSelection } from './rowContext';

export function ChatView({ conversation }: { conversation: OpenConversation }): ReactElement {
  const resolveFile = usePrivateFileResolver();
  const [forwardedMessage, setForwardedMessage] = useState<Message | null>(null);
  const [imageSelection, setImageSelection] = useState<ImageSelection | null>(null);
  useOpenConversation(conversation.id);

  return (
    <Screen headerBar avoidKeyboard header={<ChatHeader conversation={conversation} />}>
      <ConnectionBanner />
      <ChatHistory
        conversation={conversation}
        onForward={setForwardedMessage}
        onImagePress={setImageSelection}
      />
      {conversation.isAvailable ? (
        <Composer conversationId={conversation.id} />
      ) : (
        <UnavailableNotice conversation={conversation} />
      )}
      {forwardedMessage && (
        <ForwardSheet message={forwardedMessage} onClose={() => setForwardedMessage(null)} />
      )}
      <ImageViewer
        sources={imageSelection?.urls.map(resolveFile) ?? []}
        index={imageSelection?.index ?? null}
        onClose={() => setImageSelection(null)}
      />
    </Screen>
  );
}
