import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Icon,
  MAX_FIXED_FONT_SCALE,
  Touchable,
  type IconName,
} from '../../../shared/components';
import {
  createStylesHook,
  RADIUS,
  SPACING,
  useColors,
  type Tone,
} from '../../../shared/theme/theme';
import { DraftPhotoImage } from './draft-photo-image.component';

export function PhotoGrid({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.grid}>{children}</View>;
}

interface PhotoTileProps {
  /** Without it, the tile is an empty slot that opens the camera. */
  photoId?: string;
  caption: string;
  accessibilityLabel: string;
  badge?: { icon: IconName; tone: Tone };
  onPress(): void;
}

export function PhotoTile({
  photoId,
  caption,
  accessibilityLabel,
  badge,
  onPress,
}: PhotoTileProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.frame, !photoId && styles.emptyFrame]}>
        {photoId ? (
          <DraftPhotoImage photoId={photoId} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name="camera-outline" color={colors.brand.text} size={30} />
        )}
        {badge && (
          <View
            style={[styles.badge, { backgroundColor: colors[badge.tone].text }]}
          >
            <Icon name={badge.icon} color={colors.inverseText} size={16} />
          </View>
        )}
      </View>
      <AppText
        variant="label"
        tone="neutral"
        isCentered
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {caption}
      </AppText>
    </Touchable>
  );
}

const TILE_PADDING = 5;

const useStyles = createStylesHook(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_PADDING },
  tile: { width: '33.33%', gap: SPACING.tiny, padding: TILE_PADDING },
  frame: {
    aspectRatio: 1.05,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.button,
    backgroundColor: colors.brand.tint,
  },
  emptyFrame: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.brand.text,
  },
  badge: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.card,
  },
}));
