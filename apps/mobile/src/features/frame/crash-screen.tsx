import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ErrorState, Night, space } from '@/ui';
import { BrandTheme } from './brand-theme';
import { useStrings } from './strings';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useStrings();
  return (
    <BrandTheme>
      <Night role="main" style={{ flex: 1, justifyContent: 'center', padding: space.lg }}>
        <ErrorState message={t('crashed')} onRetry={retry} />
      </Night>
    </BrandTheme>
  );
}
