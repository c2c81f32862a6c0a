export { createGroup } from './api/conversations';
export { ChatRuntime } from './components/ChatRuntime';
export { ConnectionBanner } from './components/ConnectionBanner';
export { ConversationFallback } from './components/ConversationFallback';
export { ConversationRow } from './components/conversations/ConversationRow';
export { ConversationsEmptyState } from './components/conversations/ConversationsEmptyState';
export { HiddenConversationRow } from './components/conversations/HiddenConversationRow';
export { GroupFields } from './components/groups/GroupFields';
export { GroupSummary } from './components/groups/GroupSummary';
export { InviteesField } from './components/groups/InviteesField';
export { ParticipantRow } from './components/groups/ParticipantRow';
export { ChatView } from './components/messages/ChatView';
export { MessageSkeletons } from './components/messages/MessageSkeletons';
export { ChatSettingsSection } from './components/settings/ChatSettingsSection';
export { useContactSearch } from './hooks/useContactSearch';
export { useConversation, useParticipants } from './hooks/useConversation';
export {
  useConversationQuery,
  useConversations,
  type VisibleFilter,
} from './hooks/useConversations';
export { useStartDirectChat } from './hooks/useStartDirectChat';
export { formatInviteError, groupSchema, type GroupValues } from './lib/groupForm';
export { useUnreadTotal } from './store/chatClientStore';
