import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import OffscreenCapture from './OffscreenCapture';
import { useViewFonts } from './useViewFonts';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('./useViewFonts', () => ({ EMOJI_FONT_FAMILY: 'emoji', useViewFonts: jest.fn() }));

const HIDDEN = { includeHiddenElements: true };

function renderCapture({ text = 'Tea', areFontsLoaded = true } = {}) {
  jest.mocked(captureRef).mockClear();
  jest.mocked(useViewFonts).mockReturnValue(areFontsLoaded);
  render(<OffscreenCapture node={{ type: 'text', text }} onCapture={jest.fn()} />);
}

function emitLayout(testId: string, height: number) {
  fireEvent(screen.getByTestId(testId, HIDDEN), 'layout', { nativeEvent: { layout: { height } } });
}

test('nothing is laid out before the fonts have loaded', () => {
  renderCapture({ areFontsLoaded: false });

  expect(screen.toJSON()).toBeNull();
});

test('the capture waits until the frame has the height of the content', () => {
  renderCapture();
  emitLayout('capture-frame', 0);
  emitLayout('capture-content', 120);
  expect(captureRef).not.toHaveBeenCalled();

  emitLayout('capture-frame', 60);

  expect(captureRef).toHaveBeenCalledTimes(1);
});

test.each([1, 2, 2.625, 3])('the frame has one pixel per dot at pixel ratio %d', (pixelRatio) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
  renderCapture();

  emitLayout('capture-content', 120);

  expect(screen.getByTestId('capture-frame', HIDDEN)).toHaveStyle({
    width: 384 / pixelRatio,
    height: 120 / pixelRatio,
  });
});

test('text ignores the system text size', () => {
  renderCapture();

  expect(screen.getByText('Tea', HIDDEN)).toHaveProp('allowFontScaling', false);
});

test('an emoji is set in the line art font, without its colour selector', () => {
  renderCapture({ text: 'I \u2764\ufe0f tea' });

  expect(screen.getByText('\u2764', HIDDEN)).toHaveStyle({ fontFamily: 'emoji' });
});
