import glyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';

export type IconName = keyof typeof glyphMap;

export function getGlyph(name: IconName): string {
  return String.fromCodePoint(glyphMap[name]);
}

export function Icon({ name }: { name: IconName }) {
  return <span className="icon" data-glyph={getGlyph(name)} aria-hidden />;
}
