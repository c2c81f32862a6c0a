import { ChatScreen } from '@/screens/chat/ChatScreen';
import { GroupInfoScreen } from '@/screens/chat/GroupInfoScreen';
import { HiddenConversationsScreen } from '@/screens/chat/HiddenConversationsScreen';
import { NewChatScreen } from '@/screens/chat/NewChatScreen';
import { NewGroupScreen } from '@/screens/chat/NewGroupScreen';

import { RootStack } from '../RootStack';

// Since iOS 26, a swipe to the right anywhere goes back. In a chat, that swipe starts a reply.
const CHAT_OPTIONS = { fullScreenGestureEnabled: false };

export const chatScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Chat" component={ChatScreen} options={CHAT_OPTIONS} />
    <RootStack.Screen name="NewChat" component={NewChatScreen} />
    <RootStack.Screen name="NewGroup" component={NewGroupScreen} />
    <RootStack.Screen name="GroupInfo" component={GroupInfoScreen} />
    <RootStack.Screen name="HiddenConversations" component={HiddenConversationsScreen} />
  </RootStack.Group>
);
