export const profile = {
  title: 'Profile',
  memberSince: 'Member since {{date}}',
  favorites: 'Favorites',
  myListings: 'My businesses',
  myReviews: 'My reviews',
  hidden:
    'After reports, your profile is left out of search and Active nearby until a moderator restores it.',
  moderationQueue: 'Moderator queue',
  confirmEmail: {
    message: 'Confirm your email to protect your account.',
    action: 'Confirm',
  },
} as const;
