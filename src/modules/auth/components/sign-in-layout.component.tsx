import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Icon,
  LanguageSheet,
  Logo,
  Screen,
  Touchable,
} from '../../../shared/components';
import { useLanguageSetting } from '../../../shared/context/language.context';
import {
  createStylesHook,
  RADIUS,
  SPACING,
  TOUCH_SIZE,
  useColors,
} from '../../../shared/theme/theme';

export function SignInLayout({
  footer,
  children,
}: {
  footer: ReactNode;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { languageName } = useLanguageSetting();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  return (
    <>
      <Screen footer={footer}>
        <Touchable
          aria-label={`${t('common.language')}: ${languageName}`}
          onPress={() => setIsLanguageSheetOpen(true)}
          style={styles.languageButton}
        >
          <Icon name="globe-outline" color={colors.text} size={18} />
          <AppText variant="label">{languageName}</AppText>
        </Touchable>
        <View style={styles.content}>
          <View style={styles.brand}>
            <Logo size={64} />
            <AppText variant="display" role="heading">
              {t('common.appName')}
            </AppText>
          </View>
          <AppText tone="neutral">{t('auth.subtitle')}</AppText>
          {children}
        </View>
      </Screen>
      {isLanguageSheetOpen && (
        <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  languageButton: {
    minHeight: TOUCH_SIZE.minimum,
    flexDirection: 'row',
    alignSelf: 'flex-end',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.card,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { flexGrow: 0.6, justifyContent: 'center', gap: SPACING.card },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card },
}));
