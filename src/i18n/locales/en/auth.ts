export const auth = {
  welcome: {
    title: 'Haitian businesses, wherever you are',
    subtitle: 'Find them, review them, and talk with your community from Okap to Montréal.',
    signUp: 'Create account',
    signIn: 'Sign in with email',
    accountDeleted:
      'Your account is deleted. If you change your mind, sign in within {{count}} days.',
    sessionExpired: 'You were signed out. Sign in again: your drafts and unsent messages are kept.',
  },
  termsNotice:
    'By continuing you accept the <terms>Terms</terms> and\u00A0<privacy>Privacy\u00A0policy</privacy>.',
  fields: {
    email: 'Email',
    emailPlaceholder: 'name@example.com',
    password: 'Password',
    newPassword: 'New password',
    passwordHint: 'At least {{count}} characters.',
    code: 'Code',
    codeHint: 'It has {{count}} digits.',
    codeInvalid: 'Enter the {{count}} digits from the email.',
  },
  signUp: {
    title: 'Create your account',
    subtitle: 'It’s free. Other members never see your email address.',
    submit: 'Create account',
    signIn: 'I already have an account',
  },
  signIn: {
    title: 'Welcome back',
    subtitle: 'Sign in to find your favorites and your chats.',
    submit: 'Sign in',
    forgotPassword: 'Forgot your password?',
    signUp: 'New here? Create an account',
  },
  forgotPassword: {
    title: 'Reset your password',
    subtitle: 'Enter your account’s email address and we’ll send you a code.',
    submit: 'Send code',
  },
  resetPassword: {
    title: 'Check your email',
    subtitle: 'If {{email}} has an account, a code is on its way. Look in your spam folder too.',
    submit: 'Save password and sign in',
  },
  resendCode: { action: 'Send a new code', done: 'A new code is on its way.' },
  apple: { signingIn: 'Signing in with Apple' },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your drafts, unsent messages and offline copies will be erased from this phone.',
  },
} as const;
