export const onboarding = {
  title: 'Welcome to Kote Nou',
  subtitle: 'Choose how members see you beside your reviews and messages.',
  finish: 'Start exploring',
} as const;
