import { type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ResourceStatus } from 'src/hooks';
import { gaps, paletteStyles, sizes } from 'src/theme';
import PullToRefresh from '../PullToRefresh';
import { useOpenSheets } from '../Sheet/sheetState';
import TitleBar, { type TitleBarProps } from '../TitleBar';

interface ScreenFrameProps extends TitleBarProps {
  /** Stays under the title bar while the rest scrolls, such as tabs. */
  pinned?: ReactNode;
  /** Stays above the keyboard and the home bar: the screen's main action. */
  footer?: ReactNode;
  pullToRefresh?: ResourceStatus;
  /** For a list, which scrolls by itself. */
  holdsList?: boolean;
  /** The content ends in news, such as a failure, that must not stay out of sight under the keyboard. */
  showEnd?: boolean;
  children: ReactNode;
}

/** Every screen's frame: clear of the system bars and the keyboard, and scrolling. */
const ScreenFrame = ({
  pinned,
  footer,
  pullToRefresh,
  holdsList,
  showEnd,
  children,
  ...titleBar
}: ScreenFrameProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  const covered = useOpenSheets(({ count }) => count > 0);
  return (
    <View
      aria-hidden={covered}
      style={[
        styles.page,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!covered}
        style={styles.column}>
        <TitleBar {...titleBar} />
        {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
        {holdsList ? (
          <View style={styles.list}>{children}</View>
        ) : (
          <ScrollView
            ref={scroller}
            onContentSizeChange={() =>
              showEnd && scroller.current?.scrollToEnd()
            }
            // Lets a keyboard scroll a screen that has no controls in it.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            refreshControl={
              pullToRefresh && <PullToRefresh status={pullToRefresh} />
            }
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
};

const useStyles = paletteStyles(palette => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: sizes.column },
  pinned: {
    gap: gaps.small,
    paddingHorizontal: gaps.gutter,
    paddingBottom: gaps.small,
  },
  list: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: gaps.gutter,
    padding: gaps.gutter,
    paddingTop: gaps.small,
    paddingBottom: gaps.wide,
  },
  footer: {
    gap: gaps.small,
    paddingHorizontal: gaps.gutter,
    paddingVertical: gaps.medium,
    borderTopWidth: 1,
    borderTopColor: palette.rule,
  },
}));

export default ScreenFrame;
