import { useState, type ReactNode } from 'react';
import { Animated, PanResponder, Platform, type ViewStyle } from 'react-native';
import { useReducedMotion } from '@/ui';

interface SwipeProps {
  can: (step: 1 | -1) => boolean;
  onTurn: (step: 1 | -1) => void;
  children: ReactNode;
}

const STARTS_AFTER = 10;
const TURNS_AFTER = 56;
const ENTERS_FROM = 120;
const RESISTANCE_AT_THE_END = 4;

/** Without this a browser takes a sideways drag for itself. */
const sideways =
  Platform.OS === 'web' && ({ touchAction: 'pan-y pinch-zoom', userSelect: 'none' } as ViewStyle);

/** One child at a time, unlike a pager, so that a scanner never has two barcodes in view. */
export function Swipe({ can, onTurn, children }: SwipeProps): ReactNode {
  const still = useReducedMotion();
  const [shift] = useState(() => new Animated.Value(0));
  const stepOf = (dx: number): 1 | -1 => (dx < 0 ? 1 : -1);

  function settle(from: number): void {
    shift.setValue(still ? 0 : from);
    Animated.spring(shift, {
      toValue: 0,
      bounciness: 0,
      speed: 20,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }

  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponder: (_, { dx, dy }) =>
      (can(1) || can(-1)) && Math.abs(dx) > STARTS_AFTER && Math.abs(dx) > 2 * Math.abs(dy),
    onPanResponderTerminationRequest: () => false,
    onPanResponderMove: (_, { dx }) => shift.setValue(can(stepOf(dx)) ? dx : dx / RESISTANCE_AT_THE_END),
    onPanResponderRelease(_, { dx }) {
      const step = stepOf(dx);
      if (!can(step)) return settle(dx / RESISTANCE_AT_THE_END);
      if (Math.abs(dx) < TURNS_AFTER) return settle(dx);
      onTurn(step);
      settle(step * ENTERS_FROM);
    },
    onPanResponderTerminate: () => settle(0),
  });

  return (
    <Animated.View {...panHandlers} style={[sideways, { transform: [{ translateX: shift }] }]}>
      {children}
    </Animated.View>
  );
}
