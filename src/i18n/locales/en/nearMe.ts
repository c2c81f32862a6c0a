export const nearMe = {
  label: 'Near me',
  locating: 'Finding where you are. Your exact position never leaves this phone.',
  resultCount_one: '{{count}} business near you',
  resultCount_other: '{{count}} businesses near you',
  closestToHome: 'Closest to {{city}}',
  chooseCity: 'Choose your city',
  noHomeCity:
    'Or choose your home city to see the closest businesses. It will appear on your profile.',
  kilometers: '{{value}} km',
  miles: '{{value}} mi',
  denied: {
    title: 'Location isn’t allowed',
    message:
      'Near me reads your position once per tap, and your exact position never leaves this phone. You can allow it in settings.',
  },
  disabled: {
    title: 'Location is turned off',
    message: 'Turn on location in your phone’s settings, then try again.',
  },
  unavailable: {
    title: 'We couldn’t find where you are',
    message: 'Try again outdoors or near a window.',
  },
} as const;
