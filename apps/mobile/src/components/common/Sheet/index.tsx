import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackPress } from 'src/hooks';
import { corners, gaps, paletteStyles } from 'src/theme';
import Across from '../Across';
import Down from '../Down';
import Label from '../Label';
import RoundButton from '../RoundButton';
import { useToastRoom } from '../ToastHost/toastState';
import { countOpenSheet, InsideSheet } from './sheetState';

const SLIDE = { duration: 240 };
const FULL_HEIGHT = ['100%'];

interface SheetProps {
  open: boolean;
  title: string;
  subtitle?: string;
  /** Called for the close button, the backdrop, a swipe and Android's back. It must set `open` to false. */
  onClose(): void;
  /** Fills the screen and leaves scrolling to its content. */
  tall?: boolean;
  children: ReactNode;
}

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={1}
    accessible={false}
    accessibilityRole="none"
    accessibilityLabel={null}
    style={[props.style, useStyles().backdrop]}
  />
);

const Background = () => <View style={useStyles().background} />;

const Handle = () => <View style={useStyles().handle} />;

const ShownSheet = ({
  open,
  title,
  subtitle,
  onClose,
  tall,
  children,
}: SheetProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const underToast = useToastRoom(({ height }) => tall && height > 0);
  useBackPress(onClose, open);

  useEffect(() => {
    if (open) return countOpenSheet();
    Keyboard.dismiss();
    sheet.current?.close();
  }, [open]);

  const heading = (
    <Across style={tall && styles.tallHeading}>
      <Down gap={0} grow style={underToast && styles.underToast}>
        <Label size="title" role="heading">
          {title}
        </Label>
        {subtitle !== undefined && (
          <Label size="note" ink="soft">
            {subtitle}
          </Label>
        )}
      </Down>
      <View style={styles.close}>
        <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
    </Across>
  );

  return (
    <View
      role="dialog"
      aria-modal={open}
      aria-label={title}
      aria-hidden={!open}
      style={[styles.layer, !open && styles.leaving]}>
      <BottomSheet
        ref={sheet}
        snapPoints={tall ? FULL_HEIGHT : undefined}
        enableDynamicSizing={!tall}
        enableContentPanningGesture={!tall}
        enablePanDownToClose
        topInset={insets.top + gaps.gutter}
        animationConfigs={SLIDE}
        keyboardBlurBehavior="restore"
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        onClose={() => open && onClose()}>
        <InsideSheet value>
          {tall ? (
            <Down grow style={{ paddingBottom: insets.bottom }}>
              {heading}
              {children}
            </Down>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                style={[
                  styles.content,
                  { paddingBottom: insets.bottom + gaps.gutter },
                ]}>
                {heading}
                {children}
              </View>
            </BottomSheetScrollView>
          )}
        </InsideSheet>
      </BottomSheet>
    </View>
  );
};

/** Covers its parent, so it goes beside the screen's frame and never inside it. */
const Sheet = (props: SheetProps) => {
  const [lingering, setLingering] = useState(false);
  const { open } = props;
  useEffect(() => {
    if (open) return setLingering(true);
    const timer = setTimeout(() => setLingering(false), SLIDE.duration);
    return () => clearTimeout(timer);
  }, [open]);
  return open || lingering ? <ShownSheet {...props} /> : null;
};

const useStyles = paletteStyles(palette => ({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  leaving: { pointerEvents: 'none' },
  backdrop: { backgroundColor: palette.backdrop },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    backgroundColor: palette.panel,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: gaps.small,
    borderRadius: corners.capsule,
    backgroundColor: palette.outline,
  },
  content: { gap: gaps.gutter, paddingHorizontal: gaps.large },
  tallHeading: { paddingHorizontal: gaps.large },
  underToast: { opacity: 0 },
  close: { marginRight: -gaps.medium },
}));

export default Sheet;
