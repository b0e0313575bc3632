import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode } from 'react';
import {
  FlatList,
  View,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, SPACING } from '../theme/theme';
import {
  FontScaleLimit,
  MAX_FIXED_FONT_SCALE,
} from './font-scale-limit.component';

interface LayoutProps {
  /** Fixed above the content, normally a `ScreenHeader`. It handles the top inset. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. It holds the main action. */
  footer?: ReactNode;
}

function useScreenLayout({ header, footer }: LayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInsideTabs ? 0 : insets.bottom;
  return {
    bottomInset,
    pageStyle: [styles.page, !header && { paddingTop: insets.top }],
    contentStyle: [
      styles.content,
      !footer && { paddingBottom: bottomInset + SPACING.page },
    ],
    footerStyle: [
      styles.footer,
      { paddingBottom: bottomInset + SPACING.medium },
    ],
  };
}

type ScreenProps = LayoutProps &
  Pick<ScrollViewProps, 'children' | 'refreshControl'>;

/** A scrolling page that keeps the focused field and the footer above the keyboard. */
export function Screen({ header, footer, ...scrollProps }: ScreenProps) {
  const { bottomInset, pageStyle, contentStyle, footerStyle } = useScreenLayout(
    { header, footer },
  );
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={pageStyle}>
      {header}
      <KeyboardAwareScrollView
        {...scrollProps}
        // The margin leaves room for the field's error message.
        bottomOffset={footerHeight + 2 * SPACING.section}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
      />
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={footerStyle}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <FontScaleLimit value={MAX_FIXED_FONT_SCALE}>
              {footer}
            </FontScaleLimit>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** A page whose content is a virtualised list. */
export function ListScreen<Item extends { id: string }>({
  header,
  footer,
  ...listProps
}: LayoutProps & FlatListProps<Item>) {
  const { pageStyle, contentStyle, footerStyle } = useScreenLayout({
    header,
    footer,
  });
  return (
    <View style={pageStyle}>
      {header}
      <FlatList
        // Lets a hardware keyboard scroll a list that holds no control.
        tabIndex={0}
        initialNumToRender={8}
        windowSize={5}
        // Android's default detaches an off-screen header, and a detached map can lose its markers.
        removeClippedSubviews={false}
        contentContainerStyle={contentStyle}
        {...listProps}
      />
      {footer && (
        <View style={footerStyle}>
          <FontScaleLimit value={MAX_FIXED_FONT_SCALE}>{footer}</FontScaleLimit>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    gap: 14,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.card,
  },
  footer: {
    gap: 10,
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.medium,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
