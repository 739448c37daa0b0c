import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';

import MathText from '.';
import { splitIntoTokens } from './mathTokens';

test('a screen reader gets a linear reading instead of LaTeX', () => {
  render(<MathText text={'已知 $\\frac{1}{x}=3$，求值。'} />);
  expect(screen.getByLabelText('已知 1/x=3，求值。')).toBeOnTheScreen();
});

test('typed text keeps its dollar signs', () => {
  render(<MathText text="$5 and $8" isLatex={false} />);
  expect(screen.getByText('$5 and $8')).toBeOnTheScreen();
});

test('a number is highlighted only where it occurs whole', () => {
  render(<MathText text="12 of 120 or 0.12" highlights={['12']} />);
  expect(screen.getAllByText('12')).toHaveLength(1);
});

test('text beyond the line limit is replaced by an ellipsis', () => {
  render(<MathText text={'$x$ first\nsecond\nthird'} numberOfLines={2} />);
  expect(screen.root).toHaveTextContent(/second…$/);
});

test('splitting into words loses no character', () => {
  const unit = fc.constantFrom('已', 'a', '1', '.', '，', '（', '(', '”', ' ', '\t', '\n', '😀');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const words = splitIntoTokens([text]).filter((token) => typeof token === 'string');
      expect(words.join('').replaceAll('\u00a0', ' ')).toBe(text);
    }),
    { seed: 4 },
  );
});
