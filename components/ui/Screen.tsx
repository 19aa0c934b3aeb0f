import { router, useIsFocused } from 'expo-router';
import { Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, GUTTER, MAX_FONT_SCALES } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { AndroidBackHandler } from './AndroidBackHandler';
import { IconButton } from './IconButton';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { Loading } from './Loading';
import { Text } from './Text';
import { ToastBar } from './ToastBar';

interface ScreenProps {
  title: string;
  /** A tab has spaced capitals for a title and no way back. */
  tab?: boolean;
  /** Under the title. */
  subtitle?: ReactNode;
  /** A tag or link right of the title. It wraps below a long title. */
  badge?: ReactNode;
  /** Icon buttons at the right edge. */
  action?: ReactNode;
  /** Pinned under the thumb, above the keyboard. */
  footer?: ReactNode;
  /** Turn off for a screen whose own list or map fills it; it then has no gutter either. */
  scroll?: boolean;
  /** Returns to the previous step within the route, also on Android's back button. */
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
  badge,
  action,
  footer,
  scroll = true,
  onBack,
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
            <IconButton
              icon="chevron-left"
              size={28}
              label={t('common.back')}
              onPress={onBack ?? goBack}
            />
          )}
          <View style={styles.heading}>
            <View style={styles.titles}>
              <Text variant={tab ? 'wordmark' : 'title'} role="heading">
                {title}
              </Text>
              {typeof subtitle === 'string' ? (
                <Text variant="small" tone="soft" maxFontSizeMultiplier={MAX_FONT_SCALES.title}>
                  {subtitle}
                </Text>
              ) : (
                subtitle
              )}
            </View>
            {badge}
          </View>
          {action}
        </View>
        <View style={styles.fill}>
          {scroll ? (
            <KeyboardAwareScrollView contentStyle={styles.content}>
              {content}
            </KeyboardAwareScrollView>
          ) : (
            content
          )}
          <FocusedToast />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
      {onBack && <AndroidBackHandler onBack={onBack} />}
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
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
  titles: { flexGrow: 1, maxWidth: '100%' },
  content: { flexGrow: 1, gap: GAP, paddingHorizontal: GUTTER, paddingBottom: 28 },
  footer: {
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingVertical: GAP,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
}));
