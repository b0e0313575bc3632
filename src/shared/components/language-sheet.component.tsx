import { useTranslation } from 'react-i18next';
import { useLanguageSetting } from '../context/language.context';
import { LANGUAGE_CODES, LANGUAGES } from '../i18n/languages';
import { RadioOption } from './radio-option.component';
import { Sheet } from './sheet.component';

export function LanguageSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { chosenLanguage, chooseLanguage } = useLanguageSetting();
  return (
    <Sheet title={t('common.language')} onClose={onClose}>
      {[null, ...LANGUAGE_CODES].map(code => (
        <RadioOption
          key={code}
          label={code ? LANGUAGES[code].name : t('common.phoneLanguage')}
          isSelected={code === chosenLanguage}
          onPress={() => {
            chooseLanguage(code);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
