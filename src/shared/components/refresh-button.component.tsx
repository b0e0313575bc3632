import { useTranslation } from 'react-i18next';
import { Button } from './button.component';
import { IconButton } from './icon-button.component';

interface RefreshButtonProps {
  /** For a header. */
  isIconOnly?: boolean;
  isBusy: boolean;
  onPress(): void;
}

/** The alternative to pulling a list down, which is hard with gloves or a screen reader. */
export function RefreshButton({ isIconOnly, ...props }: RefreshButtonProps) {
  const { t } = useTranslation();
  const label = t('common.refresh');
  return isIconOnly ? (
    <IconButton {...props} icon="refresh" label={label} />
  ) : (
    <Button {...props} variant="secondary" icon="refresh" label={label} />
  );
}
