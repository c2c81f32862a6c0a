export const releaseNotes = {
  title: 'What’s new',
  dismiss: 'Dismiss',
  markdown: `### Find it in your own words
Search in Kreyòl, French or English, on the map or with **Near me**. Place names now follow your language, and your favorites stay with you offline.

### Keep in touch
Write to an owner, start a group or ask the forum. Messages wait for the connection to come back.

### You decide who sees you
Chat visibility is **off** until you turn it on, and an invite code keeps strangers out.`,
} as const;
