import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClassNames } from '@/lib/class-names';
import { spacing } from '@/theme';

import { OfflineBanner } from './OfflineBanner';
import { useBottomClearance } from './use-bottom-clearance';
import { useRefreshControl } from './use-refresh-control';

// Leaves room under a focused input for its error or hint.
const FOCUSED_INPUT_MARGIN = 56;

interface BodyProps extends PropsWithChildren {
  /** Stays at the bottom, above the keyboard. Usually an `ActionBar`. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** False removes the screen margin and the gap between children. */
  padded?: boolean;
  contentClassName?: string;
}

interface ScreenProps extends BodyProps {
  header?: ReactNode;
  /** False for a list, map or thread, which fills the screen and scrolls on its own. */
  scroll?: boolean;
  /** Lets the content run under the status bar. */
  bleedTop?: boolean;
}

function ScrollingBody({
  footer,
  onRefresh,
  padded = true,
  contentClassName,
  children,
}: BodyProps) {
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomMargin = padded ? spacing.screenMargin : 0;
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight : 0) + FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
        style={{ flex: 1 }}
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: bottomMargin + (footer ? 0 : bottomClearance),
        }}
      >
        <View className={mergeClassNames('grow', padded && 'gap-3 px-5 pt-1', contentClassName)}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

function FixedBody({ footer, contentClassName, children }: BodyProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The footer's home indicator padding slides behind the keyboard.
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={{ flex: 1 }}
    >
      <View className={mergeClassNames('flex-1', contentClassName)}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

/** The frame of every screen: safe areas, offline banner, keyboard, refresh and tab bar clearance. */
export function Screen({ header, scroll = true, bleedTop = false, ...bodyProps }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const Body = scroll ? ScrollingBody : FixedBody;
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: bleedTop ? 0 : insets.top }}>
      {!bleedTop && <OfflineBanner />}
      {header}
      <Body {...bodyProps} />
      {bleedTop && (
        // Sits under the row of floating buttons that such a screen has.
        <View
          className="pointer-events-none absolute inset-x-0"
          style={{ top: insets.top + spacing.touchTarget + spacing.rowGap }}
        >
          <OfflineBanner />
        </View>
      )}
    </View>
  );
}
