import { Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, GUTTER } from '@/constants/theme';
import { themedStyles, useReducedMotion } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { Loading } from './Loading';
import { Text } from './Text';
import { ToastBar } from './ToastBar';

export interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** For content with its own list: the sheet is tall, and neither scrolls nor pads. */
  tall?: boolean;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet(props: SheetProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={props.onClose}
    >
      <SheetFrame {...props} />
    </Modal>
  );
}

/** The scrim and sheet without a `Modal`, for a route that is itself presented modally. */
export function SheetFrame({ title, onClose, footer, tall, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const content = <Suspense fallback={<Loading />}>{children}</Suspense>;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, { paddingTop: insets.top + 32 }]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <View
        onAccessibilityEscape={onClose}
        style={[styles.sheet, tall && styles.tall, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <Text variant="title" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" size={22} label={t('common.close')} onPress={onClose} />
        </View>
        <View style={tall ? styles.tall : styles.body}>
          {tall ? (
            content
          ) : (
            <KeyboardAwareScrollView contentStyle={styles.content}>
              {content}
            </KeyboardAwareScrollView>
          )}
          <ToastBar errorsOnly />
        </View>
        {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.page,
  },
  tall: { flex: 1 },
  body: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 8,
    paddingLeft: GUTTER,
  },
  title: { flex: 1 },
  footer: { paddingTop: GAP, borderTopWidth: 1, borderTopColor: palette.hairline },
  content: { gap: GAP, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
}));
