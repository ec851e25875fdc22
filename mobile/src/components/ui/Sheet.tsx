import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';

import { useBlurCallback } from '@/hooks/use-blur-callback';
import { radii, useTheme } from '@/theme';

import { runAfterSheetsClose, trackClosingSheet } from './closing-sheets';
import { IconButton } from './IconButton';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { ToastOutlet } from './ToastOutlet';

const BACKDROP_OPACITY = 0.6;

interface SheetContentProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Stays under the scrolling content. */
  footer?: ReactNode;
  /** False when `children` hold their own list. */
  scroll?: boolean;
}

interface SheetProps extends SheetContentProps {
  visible: boolean;
}

function SheetContent({ title, onClose, footer, scroll = true, children }: SheetContentProps) {
  const { t } = useTranslation('common');
  const contentClassName = `gap-3 px-5 ${footer ? 'pb-1' : 'pb-4'}`;
  return (
    <>
      <View className="flex-row items-center gap-3 px-5 pb-3 pt-2">
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
        <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
      </View>
      {scroll ? (
        <SheetScrollView className={contentClassName}>{children}</SheetScrollView>
      ) : (
        <View className={`shrink ${contentClassName}`}>{children}</View>
      )}
      {footer ? <View className="gap-2 px-5 pb-4 pt-3">{footer}</View> : null}
    </>
  );
}

interface SheetModalProps extends PropsWithChildren {
  visible: boolean;
  onDismiss: () => void;
  onClosed: () => void;
}

/** Maps `visible` onto the library's imperative `show` and `hide`. */
function SheetModal({ visible, onDismiss, onClosed, children }: SheetModalProps) {
  const { colors } = useTheme();
  const sheetRef = useRef<ActionSheetRef>(null);
  // The library repositions a sheet only when the sheet's own size changes. One point of padding,
  // toggled after each resize of the window (split screen, a foldable), makes it do so.
  const [windowLayoutCount, setWindowLayoutCount] = useState(0);
  // The library's swipe gesture keeps the callbacks of its first render.
  const latestProps = useRef({ visible, onDismiss });

  useLayoutEffect(() => {
    latestProps.current = { visible, onDismiss };
  });

  useLayoutEffect(() => (visible ? undefined : trackClosingSheet()), [visible]);

  useEffect(() => {
    // The library does not notice a keyboard that was already open, and would open behind it.
    Keyboard.dismiss();
    if (visible) return runAfterSheetsClose(() => sheetRef.current?.show());
    sheetRef.current?.hide();
  }, [visible]);

  function reportDismissal() {
    if (latestProps.current.visible) latestProps.current.onDismiss();
  }

  // A native modal would stay on top of the screen that a link or a push message opens.
  useBlurCallback(reportDismissal);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      drawUnderStatusBar={false}
      disableElevation
      onBeforeClose={reportDismissal}
      onClose={onClosed}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={BACKDROP_OPACITY}
      backdropProps={{ accessible: false, focusable: false, 'aria-hidden': true }}
      indicatorStyle={{ width: 40, height: 4, marginTop: 10, backgroundColor: colors.border }}
      containerStyle={{
        backgroundColor: colors.card,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
      }}
      ExtraOverlayComponent={
        <>
          <View
            className="pointer-events-none absolute inset-0"
            onLayout={() => setWindowLayoutCount((count) => count + 1)}
          />
          {visible && <ToastOutlet />}
        </>
      }
    >
      <View
        onAccessibilityEscape={onDismiss}
        style={{ paddingTop: windowLayoutCount % 2 }}
        className={`shrink ${visible ? '' : 'pointer-events-none'}`}
      >
        {children}
      </View>
    </ActionSheet>
  );
}

/** A bottom sheet. The backdrop, a swipe, the close button and Android's back call `onClose`. */
export function Sheet(props: SheetProps) {
  // The props of the last visible render stay on screen while the sheet slides out.
  const [shownProps, setShownProps] = useState<SheetProps | null>(null);
  const [isClosing, setIsClosing] = useState(false);
  const [closeCount, setCloseCount] = useState(0);
  if (props.visible && !isClosing && shownProps !== props) setShownProps(props);
  if (!props.visible && shownProps && !isClosing) setIsClosing(true);
  if (!shownProps) return null;

  function finishClosing() {
    setShownProps(null);
    setIsClosing(false);
    // Remounts the modal when `visible` turned true again before it had closed.
    setCloseCount((count) => count + 1);
  }

  return (
    <SheetModal
      key={closeCount}
      visible={!isClosing}
      onDismiss={props.onClose}
      onClosed={finishClosing}
    >
      <SheetContent {...shownProps} />
    </SheetModal>
  );
}
