import type { ReactNode } from 'react';
import { useAirline } from '@/data';
import { ThemeProvider } from '@/ui';

export function BrandTheme({ children }: { children: ReactNode }): ReactNode {
  const { primary, accent } = useAirline().brand.colors;
  return (
    <ThemeProvider primary={primary} accent={accent}>
      {children}
    </ThemeProvider>
  );
}
