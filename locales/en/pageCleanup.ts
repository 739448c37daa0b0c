export default {
  blankPage:
    'Nothing to print was found here. Check the crop, or take the photo again in better light.',
  redInk: 'This page has red ink',
  keepRed: 'Keep red',
  removeRed: 'Remove red',
  removeBlue: 'Remove blue pen',
  removeBlueDescription: 'Also removes anything printed in blue',
  eraser: {
    title: 'Eraser',
    description: 'Rub out pencil and black pen',
    strokeCount: 'Strokes: {{strokeCount}}',
    hint: 'Rub with one finger. Zoom and move with two. Your photo stays as it is.',
    canvas: 'Photo to erase on',
    size: 'Eraser size',
    sizes: { small: 'Fine', medium: 'Medium', large: 'Wide' },
  },
};
