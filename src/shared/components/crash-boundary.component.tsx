import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from './button.component';
import { MessageView } from './message-view.component';
import { Screen } from './screen.component';

function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <Button
          isMainAction
          icon="home-outline"
          label={t('common.crash.action')}
          onPress={resetErrorBoundary}
        />
      }
    >
      <MessageView
        icon="construct-outline"
        tone="warning"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      />
    </Screen>
  );
}

/** A reset remounts the navigation. The stores and the outbox live outside React and keep running. */
export function CrashBoundary({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary FallbackComponent={CrashFallback}>{children}</ErrorBoundary>
  );
}
