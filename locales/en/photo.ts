export default {
  hint: 'Hold the phone flat above the page',
  takePhoto: 'Take photo',
  choosePhoto: 'Choose a photo',
  chooseFile: 'Choose a file',
  photos: 'Photos',
  files: 'Files',
  lightOn: 'Turn the light on',
  lightOff: 'Turn the light off',
  allowCamera: 'Allow camera',
  cropArea: 'Photo with a crop frame',
  rotate: 'Rotate',
  access: {
    requestable: {
      title: 'Use the camera?',
      message: 'Slipwise needs the camera to photograph a page. Photos stay on this phone.',
    },
    denied: {
      title: 'Camera access is off',
      message: 'Pick a photo or a file instead, or allow the camera in Settings.',
    },
    failed: {
      title: 'The camera did not start',
      message: 'Another app may be using it. Pick a photo or a file instead.',
    },
  },
};
