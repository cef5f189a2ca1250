import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useAirline } from '@/data';

/** The airline's mark. It is made for a `Night` surface. */
export function Logo({ size = 28 }: { size?: number }): ReactNode {
  return (
    <View aria-hidden>
      <SvgXml xml={useAirline().brand.logoSvg} width={size} height={size} />
    </View>
  );
}
