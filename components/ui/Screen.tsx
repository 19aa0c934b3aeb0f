import { router, useIsFocused } from 'expo-router';
import { Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, GUTTER } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Loading } from './Loading';
import { Text } from './Text';
import { ToastBar } from './ToastBar';

interface ScreenProps {
  title: string;
  /** A tab has spaced capitals for a title and no way back. */
  tab?: boolean;
  /** Under the title. */
  subtitle?: ReactNode;
  /** Right of the title. */
  action?: ReactNode;
  /** Pinned under the thumb, above the keyboard. */
  footer?: ReactNode;
  /** Turn off for a screen whose own list or map fills it; it then has no gutter either. */
  scroll?: boolean;
  onBack?: () => void;
  children?: ReactNode;
}

/** A screen opened by a link has nothing behind it, so its way back is Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen({
  title,
  tab,
  subtitle,
  action,
  footer,
  scroll = true,
  onBack = goBack,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const content = <Suspense fallback={<Loading />}>{children}</Suspense>;
  return (
    <View style={[styles.page, { paddingBottom: tab && !footer ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        <View style={[styles.header, !tab && styles.withBack]}>
          {!tab && (
            <IconButton icon="chevron-left" size={28} label={t('common.back')} onPress={onBack} />
          )}
          <View style={styles.titles}>
            <Text variant={tab ? 'wordmark' : 'title'} role="heading">
              {title}
            </Text>
            {subtitle}
          </View>
          {action}
        </View>
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              tabIndex={0}
              contentContainerStyle={styles.content}
            >
              {content}
            </ScrollView>
          ) : (
            content
          )}
          <FocusedToast />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

function FocusedToast() {
  return useIsFocused() ? <ToastBar /> : null;
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  withBack: { paddingLeft: 4 },
  titles: { flexGrow: 1, flexShrink: 1, minWidth: '35%' },
  content: { flexGrow: 1, gap: GAP, paddingHorizontal: GUTTER, paddingBottom: 28 },
  footer: {
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingVertical: GAP,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
}));
