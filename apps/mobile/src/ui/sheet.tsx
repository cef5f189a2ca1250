import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { useStrings } from './strings';
import { Text } from './text';
import { makeStyles, OffNight } from './theme';
import { column, radius, space } from './tokens';
import { useReducedMotion } from './use-reduced-motion';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** Keeps its full height, for content that changes as one types. */
  tall?: boolean;
  children?: ReactNode;
}

/** Sits at the foot of a phone and in the middle of a wide window. Escape, Android's back button and a tap outside close it. */
export function Sheet({ visible, ...panel }: SheetProps): ReactNode {
  const still = useReducedMotion();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panel.title}
      animationType={still ? 'none' : 'fade'}
      onRequestClose={panel.onClose}
    >
      <OffNight>
        <Panel {...panel} />
      </OffNight>
    </Modal>
  );
}

function Panel({ title, onClose, footer, tall, children }: Omit<SheetProps, 'visible'>): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const floating = useWindowDimensions().width > column.maxWidth;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, { paddingTop: insets.top + space.xl }, floating && styles.centred]}
    >
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <View
        style={[
          styles.panel,
          tall && styles.tall,
          floating && styles.floating,
          { paddingBottom: insets.bottom },
        ]}
      >
        <Row style={styles.header} justify="space-between">
          <Text variant="heading" heading={2}>
            {title}
          </Text>
          <IconButton icon={X} label={t('close')} onPress={onClose} />
        </Row>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: 'rgba(2, 8, 18, 0.6)' },
  centred: { justifyContent: 'center' },
  panel: {
    ...column,
    flexShrink: 1,
    backgroundColor: colors.background,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  tall: { flexGrow: 1 },
  floating: { maxWidth: 480, maxHeight: 720, borderRadius: radius.lg, marginBottom: space.xl },
  header: { paddingLeft: space.lg, padding: space.sm },
  content: { padding: space.lg, paddingTop: space.xs, gap: space.lg },
  footer: { padding: space.lg, paddingTop: space.sm },
}));
