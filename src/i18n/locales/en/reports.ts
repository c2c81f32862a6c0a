export const reports = {
  titles: {
    user: 'Report this member',
    listing: 'Report this business',
    review: 'Report this review',
    message: 'Report this message',
    thread: 'Report this discussion',
    comment: 'Report this comment',
  },
  reasonLabel: 'What is the problem?',
  reasonRequired: 'Choose a reason.',
  reasons: {
    spam: 'Spam or scam',
    harassment: 'Harassment or threats',
    false_info: 'False information',
    other: 'Something else',
  },
  noteLabel: 'Details',
  notePlaceholder: 'What should a moderator know?',
  privacy: {
    other: 'Only moderators see your report. The author is not told who sent it.',
    message:
      'Moderators see this message, not the rest of the chat. The sender is not told who reported it.',
    user: 'This member is not told who reported them. If your chat with them is unavailable, moderators also see their last messages to you.',
  },
  submit: 'Send report',
  submitted: 'Thank you. A moderator will review your report.',
  discardTitle: 'Discard this report?',
} as const;
