import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { DataProvider } from '@/data';
import { page } from '@/platform/page';
import { ConfirmHost, ToastHost, useReducedMotion, useTheme } from '@/ui';
import { BrandTheme } from './brand-theme';

export function RootLayout(): ReactNode {
  useEffect(() => page.keepForOffline(), []);
  return (
    <DataProvider>
      <BrandTheme>
        <StatusBar style="light" />
        <Screens />
        <ConfirmHost />
        <ToastHost />
      </BrandTheme>
    </DataProvider>
  );
}

function Screens(): ReactNode {
  const { colors } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack
      screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor: colors.background } }}
    />
  );
}
