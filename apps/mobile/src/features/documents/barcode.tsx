import { qrCode } from '@airline/domain/qr-code';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** Black on white whatever the theme, the system's inverted colours or a browser's forced ones. */
export function Barcode({ label, data }: { label: string; data: string }): ReactNode {
  const { size, path } = qrCode(data);
  return (
    <View accessible role="img" aria-label={label} accessibilityIgnoresInvertColors style={styles.square}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Path d={`M0 0h${size}v${size}H0z`} fill="#fff" />
        <Path d={path} fill="#000" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: '88%', maxWidth: 288, aspectRatio: 1, alignSelf: 'center' },
});
