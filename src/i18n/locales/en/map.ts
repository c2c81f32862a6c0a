export const map = {
  loading: 'Loading the map',
  failureTitle: 'The map didn’t load',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  cluster: 'Group of {{total}} businesses',
  picker: {
    title: 'Move the pin',
    hint: 'Drag the map until the pin is on your entrance.',
    confirm: 'Use this spot',
    failureMessage: 'You can save your business now and move the pin later.',
    moveNorth: 'Move north',
    moveSouth: 'Move south',
    moveEast: 'Move east',
    moveWest: 'Move west',
  },
} as const;
