export const navigation = {
  tabs: {
    Directory: 'Directory',
    Community: 'Community',
    Messages: 'Messages',
    Profile: 'Profile',
  },
  tabWithUnread_one: '{{label}}, {{count}} unread',
  tabWithUnread_other: '{{label}}, {{count}} unread',
  add: {
    label: 'Add',
    title: 'What would you like to add?',
    listing: 'Add your business',
    listingDescription: 'Let the community find you',
    thread: 'Start a discussion',
    threadDescription: 'Ask a question or share news in the forum',
    group: 'Create a group',
    groupDescription: 'Chat around a neighborhood, an industry or an interest',
  },
} as const;
