import { extractEmoji } from './stickers';

test.each(['👍🏽', '👨‍👩‍👧', '🇨🇳', '❤️', '1️⃣'])('keeps the sequence %s whole', (emoji) => {
  expect(extractEmoji(`${emoji}🐱`)).toEqual([emoji, '🐱']);
});

test('ignores letters, digits and repeats', () => {
  expect(extractEmoji('猫 cat 12 🐱🐱')).toEqual(['🐱']);
});
