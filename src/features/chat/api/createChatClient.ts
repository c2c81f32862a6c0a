import { randomUUID } from 'expo-crypto';

import { api, getApiUrl, getValidAccessToken, queryClient, reloadCurrentUser } from '@/api';
import { openWebSocket } from '@/api/socket/openWebSocket';
import type { SocketTransport } from '@/api/socket/types';
import { showToast } from '@/components/ui';
import { uploadFile } from '@/features/uploads';
import { getLanguage, i18n } from '@/i18n';
import { userStorage } from '@/lib/userStorage';
import type { FileStore } from '@/services/fileStore';

import { ChatClient } from '../client/ChatClient';
import type { ChatHttp } from '../client/dependencies';
import { createLinkPreviewQuery } from './linkPreviews';

const transport: SocketTransport = {
  async openConnection(handlers) {
    const accessToken = await getValidAccessToken();
    return openWebSocket({ apiUrl: getApiUrl(), accessToken, language: getLanguage() }, handlers);
  },
  verifySession: reloadCurrentUser,
};

const http: ChatHttp = {
  fetchMessages: (id, query) => api.get('/conversations/{id}/messages', { path: { id }, query }),
  async fetchLinkPreviewToken(url) {
    return (await queryClient.fetchQuery(createLinkPreviewQuery(url))).token;
  },
  async uploadImage(uri, options) {
    const file = { uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
    return (await uploadFile(file, 'chat_image', options)).id;
  },
};

/** Creates a client on the app's session, HTTP client and storage. */
export function createChatClient(userId: string, fileStore: FileStore): ChatClient {
  return new ChatClient({
    userId,
    transport,
    http,
    fileStore,
    storage: userStorage,
    generateId: randomUUID,
    onStorageError: () => showToast({ tone: 'error', message: i18n.t('chat:errors.storage') }),
  });
}
