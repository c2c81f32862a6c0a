export const tutorial = {
  title: 'How Messages works',
  position: 'Step {{position}} of {{total}}',
  finish: 'Got it',
  pages: {
    reply: {
      title: 'Swipe to reply',
      message: 'Slide a message to the right to answer it. Tap a quote to go back to the original.',
    },
    actions: {
      title: 'Hold for more',
      message: 'Press and hold a message to forward or copy it, or to edit or delete your own.',
    },
    mention: {
      title: 'Mention someone',
      message: 'In a group, type @ and choose a member.',
    },
    offline: {
      title: 'No signal? Keep writing',
      message: 'Your messages wait on your phone and go out when the connection is back.',
    },
    privacy: {
      title: 'You decide who writes to you',
      message: 'Turn on an invite code in Settings. You can also hide a chat, block or report.',
    },
  },
  samples: {
    question: 'Who has good pikliz?',
    answer: 'I’ll bring you some!',
    mention: 'Thanks @',
    firstName: 'Nadège',
    secondName: 'Wilner',
    code: 'K7MP 4XRA',
  },
} as const;
