export const account = {
  fields: {
    displayName: 'Display name',
    displayNameHint: 'A first name or a nickname is fine.',
    homeCity: 'Home city',
    homeCityHint: 'Used to show businesses and members around you. It appears on your profile.',
    chooseCity: 'Choose a city',
    removeCity: 'Remove home city',
  },
  photo: {
    add: 'Add a photo',
    change: 'Change photo',
    remove: 'Remove photo',
    uploading: 'Sending photo… {{percent}}%',
  },
  editProfile: { title: 'Edit profile', saved: 'Your profile is saved.' },
  changePassword: {
    title: 'Change password',
    subtitle: 'You stay signed in here, and your other phones are signed out.',
    currentPassword: 'Current password',
    saved: 'Your password is changed.',
  },
  confirmEmail: {
    title: 'Confirm your email',
    subtitle: 'Enter the code that we sent to {{email}}.',
    submit: 'Confirm',
    saved: 'Your email address is confirmed.',
  },
  update: {
    title: 'Update your account',
    message: 'You signed in with Apple. Check that your email and name are right.',
    submit: 'Confirm',
  },
  restored: {
    title: 'Welcome back',
    message:
      'Your account will not be deleted. Your profile, businesses, reviews and favorites are back.',
  },
  suspended: {
    title: 'Your account is suspended',
    message:
      'A moderator found that it broke the community standards. Your profile, businesses and reviews are hidden.',
    appeal: 'Explains the rules, and who to write to if this is a mistake.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account',
    subtitle: 'Other members stop seeing you right away.',
    profile: 'Your profile, favorites and follows are removed',
    listings: 'Your businesses and reviews leave the directory',
    messages: 'Your messages and forum posts stay, signed “Deleted user”',
    gracePeriod:
      'Changed your mind? Sign in before {{date}} and everything comes back. After that, it is final.',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'You will be signed out everywhere. It becomes final on {{date}}.',
    confirm: 'Yes, delete it',
    cancel: 'Keep my account',
  },
} as const;
