import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export interface KeyPress {
  key: string;
  preventDefault: () => void;
}

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void;
  /** A hardware key, on the web. */
  onKey?: (press: KeyPress) => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<React.ComponentRef<typeof View>>;
}

/** The base of every control: it dims under the finger and answers the keyboard. */
export function Touchable({
  role = 'button',
  onPress,
  onKey,
  style,
  disabled,
  ...rest
}: TouchableProps): ReactNode {
  // The web gives the space bar to buttons alone, but people expect it of checkboxes, radios and switches too.
  const onKeyDown = (press: KeyPress): void => {
    onKey?.(press);
    if (press.key !== ' ' || role === 'button' || disabled) return;
    press.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, disabled && { opacity: 0.45 }, pressed && { opacity: 0.65 }]}
      {...(Platform.OS === 'web' && ({ onKeyDown } as object))}
      {...rest}
    />
  );
}
