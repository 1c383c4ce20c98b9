export const camera = {
  shutter: 'Take the photo',
  torch: 'Torch',
  saved: 'Saved',
  savedMeasurements: 'Saved measurements',
  capturing: 'Don’t move, taking the photo…',
  captureFailed: 'The photo didn’t work. Try again.',
  allow: 'Turn on the camera',
  settingsFailed: 'Open your phone’s settings, then Pitchoun, and allow the camera.',
  permission: {
    title: 'Who has the point?',
    message:
      'One photo from above the jack and you know. No account or signal needed: photos stay on this phone.',
  },
  denied: {
    title: 'The camera is off',
    message: 'Pitchoun needs the camera to see the boules and measure them. Your photos stay on this phone.',
  },
  unavailable: {
    title: 'No camera found',
    message: 'The back camera isn’t answering. Close any other app that uses it, then try again.',
  },
};
