export const photo = {
  takePhoto: 'Take photo',
  torch: 'Torch',
  checking: 'Checking the photo…',
  retake: 'Retake',
  remove: 'Remove photo',
  keepAnyway: 'Keep this photo',
  reviewPhotos: 'Review photos',
  refusedPhoto: 'The refused photo',
  openPhoto: '{{name}}: open photo',
  takeMissingPhoto: '{{name}}: photo missing',
  torchTurnedOn: 'The torch is now on.',
  moveToLight: 'Move to a lamp or into the headlights of another van.',
  angle: {
    front: {
      title: 'Front',
      short: 'Front',
      hint: 'Fit the front in the outline',
    },
    back: {
      title: 'Back',
      short: 'Back',
      hint: 'Doors closed, bumper in view',
    },
    left: {
      title: 'Left side',
      short: 'Left',
      hint: 'Fit the whole van in the outline',
    },
    right: {
      title: 'Right side',
      short: 'Right',
      hint: 'Fit the whole van in the outline',
    },
    dashboard: {
      title: 'Dashboard',
      short: 'Dashboard',
      hint: 'Ignition and cab light on',
    },
    cargo: { title: 'Cargo area', short: 'Cargo', hint: 'Open both doors' },
  },
  refusal: {
    dark: {
      title: 'Too dark',
      advice: 'Step closer or add light, then try again.',
    },
    blurry: {
      title: 'Too blurry',
      advice: 'Wipe the lens and hold still. Keep an edge or a wheel in view.',
    },
    small: {
      title: 'Photo too small',
      advice:
        'This camera’s resolution is too low. Try again or use another phone.',
    },
    unreadable: {
      title: 'The photo did not come out',
      advice: 'Please take it again.',
    },
    not_saved: {
      title: 'Photo not saved',
      advice:
        'The phone’s storage may be full. Free some space and take it again.',
    },
  },
  failure: {
    no_camera: {
      title: 'No camera found',
      message: 'Try again, or restart the phone.',
    },
    camera_error: {
      title: 'The camera stopped',
      message: 'Close other apps that use the camera and try again.',
    },
  },
  blocker: {
    title: 'Camera access is off',
    message:
      'Vanround needs the camera to scan codes and take photos. Allow it in the phone’s settings, then come back.',
  },
};
