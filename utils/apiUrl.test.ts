import { parseProductionApiUrl } from './apiUrl';

test('accepts an HTTPS address', () => {
  expect(parseProductionApiUrl('https://api.example.com')).toBe('https://api.example.com');
});

test.each([undefined, '', 'api.example.com', 'http://api.example.com', 'https://'])(
  'rejects %p',
  (value) => {
    expect(() => parseProductionApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https://');
  },
);
