import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCurrentUser } from '@/api';
import { i18n } from '@/i18n';
import { registerUserDataReset } from '@/lib/userData';
import { useServices } from '@/services';

import { applyFrameToQueries } from '../api/applyFrameToQueries';
import { createChatClient } from '../api/createChatClient';
import { getChatClient, setChatClient } from '../store/chatClientStore';

// The client must stop writing before the user's storage is erased, which precedes the unmount.
registerUserDataReset(() => getChatClient()?.stop());

/** Runs the signed-in user's chat client. */
export function useChatSession(): void {
  const userId = useCurrentUser().id;
  const { fileStore } = useServices();

  useEffect(() => {
    const client = createChatClient(userId, fileStore);
    const checkConnection = (): void => client.socket.checkConnection();
    // The handshake sets the language of refusal messages.
    const reconnect = (): void => client.socket.reconnect();

    client.addFrameListener(applyFrameToQueries);
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
      if (isFocused) checkConnection();
    });
    const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) =>
      isOnline ? checkConnection() : reconnect(),
    );
    i18n.on('languageChanged', reconnect);
    setChatClient(client);
    void client.start();

    return () => {
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
      i18n.off('languageChanged', reconnect);
      client.stop();
      setChatClient(undefined);
    };
  }, [userId, fileStore]);
}
