export const onboarding = {
  progress: 'Step {{step}} of {{stepCount}}',
  language: {
    title: 'Which language do you prefer?',
    subtitle: 'You can change it at any time in Settings.',
  },
  identity: {
    title: 'What should we call you?',
    subtitle: 'Members see this name and photo beside your reviews and messages.',
  },
  homeCity: {
    title: 'Where is home?',
    subtitle: 'We use your city to show businesses and members around you. You can leave it empty.',
  },
  finish: 'Start exploring',
} as const;
