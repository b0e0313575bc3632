import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useColors, useIsDarkTheme } from '../shared/theme/theme';

export function ThemedNavigationContainer({
  children,
}: {
  children: ReactNode;
}) {
  const { brand, page, card, text, border, bad } = useColors();
  const isDark = useIsDarkTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: brand.text,
        background: page,
        card,
        text,
        border,
        notification: bad.text,
      },
    }),
    [isDark, brand, page, card, text, border, bad],
  );
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
