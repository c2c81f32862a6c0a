import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Directory: undefined;
  Community: undefined;
  Messages: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  // Auth
  Welcome: undefined;
  SignUp: { email: string } | undefined;
  SignIn: { email: string } | undefined;
  ForgotPassword: { email: string } | undefined;
  ResetPassword: { email: string };

  // Account
  Onboarding: undefined;
  Suspended: undefined;
  Settings: undefined;
  EditProfile: undefined;
  ChangePassword: undefined;
  ConfirmEmail: undefined;
  About: undefined;
  DeleteAccount: undefined;

  // Directory
  ListingDetail: { listingId: number };
  Favorites: undefined;

  // Listing editor
  ListingEditor: { listingId?: number } | undefined;
  MyListings: undefined;
  VerificationRequest: { listingId: number };

  // Reviews
  ReviewForm: { listingId: number };
  ListingReviews: { listingId: number };
  MyReviews: undefined;

  // Moderation
  ModerationQueue: undefined;
  ModerationListing: { listingId: number };
  ModerationLog: undefined;

  // Community
  MemberProfile: { userId: string };
  FollowList: { userId: string; relation: 'followers' | 'following' };
  MemberSearch: undefined;
  ActiveNearby: undefined;
  BlockedUsers: undefined;
  Thread: { threadId: string };
  NewThread: undefined;

  // Chat
  Chat: { conversationId: string };
  NewChat: undefined;
  NewGroup: undefined;
  GroupInfo: { conversationId: string };
  HiddenConversations: undefined;
};

export type RouteName = keyof RootStackParamList;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types `useNavigation`.
    interface RootParamList extends RootStackParamList {}
  }
}
