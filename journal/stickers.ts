/** A flag, a keycap, or pictographs joined by U+200D, each with an optional modifier. */
const EMOJI_PATTERN =
  /\p{Regional_Indicator}{2}|[\d#*]\ufe0f?\u20e3|\p{Extended_Pictographic}(?:\ufe0f|\p{Emoji_Modifier}|\u200d\p{Extended_Pictographic})*/gu;

export const STICKER_CATEGORIES = [
  'faces',
  'animals',
  'nature',
  'food',
  'school',
  'party',
  'hobbies',
  'travel',
] as const;
export type StickerCategory = (typeof STICKER_CATEGORIES)[number];

const BUILT_IN_STICKERS: Record<StickerCategory, string> = {
  faces: '😀😊😍🥰😎🤓🥳😂😉😋🤗🤔😴😭😤😱🥺😇🤩😅👍👏💪🙏👌🤞👀👻🤖👽',
  animals: '🐱🐶🐰🐻🐼🦊🐯🦁🐷🐸🐵🐨🐥🐧🦉🦄🐝🦋🐞🐌🐢🐙🐳🐬🐠🦀🦕🐘🦒🦔',
  nature: '🌸🌷🌻🌹🌼💐🍀🌱🌿🌵🌴🌲🍁🍂🍄🌾🌞🌙⭐🌈⛅☔⚡⛄🔥💧🌊🌍🪐🐚',
  food: '🍎🍓🍒🍑🍉🍋🍇🍍🥑🥕🍞🥐🍔🍟🍕🍜🍙🍣🥟🍳🍰🧁🍩🍪🍦🍭🍬🍿☕🧋',
  school: '📚📖📝📒📌📎📐📏🎒🎓🏫🔬🔭🧪🧮💡💻📅⏰⏳💯✅❌❓❗🏆🥇🎯📈🔖',
  party: '🎂🎁🎈🎉🎊🎀👑💎💍💌💖💕💘💝✨🌟💫🎆🧧🏮🧨🥮🐲🎄🎅🎃🔔🥂🎏🎐',
  hobbies: '⚽🏀🏐🎾🏓🏸🛹🎳🪁🎣🎨🧶🧵🧩🎲🎮🧸🎸🎹🎻🥁🎺🎤🎧🎵📷🎬🎭🔮🪴',
  travel: '🚗🚌🚕🚲🛵🚂🚄🛫🚀🛸🚁⛵🚢⚓🧳🧭📍🎫🏠🏡🏰🗼🗽🗻🌋⛺🎡🎠🌅🌉',
};

/** Returns each distinct emoji in `text`, ignoring all other characters. */
export function extractEmoji(text: string): string[] {
  return [...new Set(text.match(EMOJI_PATTERN))];
}

export function listStickers(category: StickerCategory): string[] {
  return extractEmoji(BUILT_IN_STICKERS[category]);
}
