import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useLiveRegion } from './announce';
import { Icon } from './icon';
import { Row } from './layout';
import { TONE_ICONS } from './notice';
import { Text } from './text';
import { makeStyles, OnNight } from './theme';
import { radius, space } from './tokens';

type ToastTone = 'good' | 'warn' | 'bad' | 'accent';

/** A passing word on something that happened. What must be acted on belongs in a `Notice`. */
export function toast(message: string, tone: ToastTone = 'good', onPress?: () => void): void {
  Toast.show({
    type: 'message',
    text1: message,
    props: { tone, onPress },
    visibilityTime: 3000 + message.length * 50,
  });
}

function Message({
  text,
  tone,
  onPress,
}: {
  text?: string;
  tone: ToastTone;
  onPress?: () => void;
}): ReactNode {
  return (
    <Row
      gap="md"
      style={[useStyles().toast, { pointerEvents: onPress ? 'auto' : 'none' }]}
      {...useLiveRegion(text)}
    >
      <Icon icon={TONE_ICONS[tone]} tone={tone} />
      <Text variant="label" onPress={onPress}>
        {text}
      </Text>
    </Row>
  );
}

const config: ToastConfig = {
  message: ({ text1, props, isVisible }) => isVisible && <Message text={text1} {...props} />,
};

export function ToastHost(): ReactNode {
  return (
    <OnNight>
      <Toast config={config} topOffset={useSafeAreaInsets().top + space.sm} />
    </OnNight>
  );
}

const useStyles = makeStyles((colors) => ({
  toast: {
    maxWidth: 480,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.35)',
  },
}));
