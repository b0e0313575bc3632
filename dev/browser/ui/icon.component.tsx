import glyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';

export type IconName = keyof typeof glyphMap;

export function Icon({ name }: { name: IconName }) {
  const glyph = String.fromCodePoint(glyphMap[name]);
  return <span className="icon" data-glyph={glyph} aria-hidden />;
}
