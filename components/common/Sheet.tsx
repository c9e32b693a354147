import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { useAppContext } from '../../hooks/useAppContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsNarrowScreen } from '../../hooks/useScreenSize';
import { useColors } from '../../hooks/useTheme';
import { hasSessionStarted } from '../../stores/session/sessionStore';
import { AppText } from './AppText';
import { Heading } from './Heading';
import { useIsTopSheet } from './SheetHost';
import { Touchable } from './Touchable';

export interface SheetHandle {
  closeSheet(): void;
}

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Drawn to the left of the title, where there is room. */
  cover?: ReactNode;
  closeLabel?: string;
  /** Called once the sheet has slid away. The parent then stops rendering it. */
  onClose: () => void;
  children: ReactNode;
  ref?: Ref<SheetHandle>;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const backgroundColor = useColors().backdrop;
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Close sheet"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, { backgroundColor }]}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background, { backgroundColor: useColors().background }]} />;
}

function Handle(): ReactElement {
  return <View style={[styles.handle, { backgroundColor: useColors().track }]} />;
}

/** A bottom sheet that opens when it is rendered. */
export function Sheet({
  title,
  subtitle,
  cover,
  closeLabel = 'Done',
  onClose,
  children,
  ref,
}: SheetProps): ReactElement {
  const { sessionStore } = useAppContext();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isNarrowScreen = useIsNarrowScreen();
  const isTopSheet = useIsTopSheet();
  const modalRef = useRef<BottomSheetModal>(null);
  const closeSheet = (): void => modalRef.current?.dismiss();

  useImperativeHandle(ref, () => ({ closeSheet }));
  useBackButton(closeSheet, isTopSheet);
  useEffect(() => {
    modalRef.current?.present();
    // A session can start from a voice shortcut, and no sheet may keep previewing sound beneath it.
    return sessionStore.subscribe((state, previous) => {
      if (hasSessionStarted(state, previous)) modalRef.current?.dismiss();
    });
  }, [sessionStore]);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessibilityLabel={null}
      accessibilityRole="none"
      // Otherwise iOS reads the whole sheet as one element.
      accessible={false}
      // A sideways drag belongs to a slider, not to the sheet.
      activeOffsetY={[-8, 8]}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      failOffsetX={[-8, 8]}
      handleComponent={Handle}
      onDismiss={onClose}
      stackBehavior="push"
      topInset={insets.top + 8}
    >
      <BottomSheetScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + SPACING.betweenCards },
        ]}
        onAccessibilityEscape={closeSheet}
        stickyHeaderIndices={[0]}
      >
        <View style={{ backgroundColor: colors.background }}>
          <View aria-hidden={!isTopSheet} collapsable={false} style={styles.header}>
            {!isNarrowScreen && cover}
            <View style={styles.titles}>
              <Heading variant={cover ? 'sectionTitle' : 'title'}>{title}</Heading>
              {subtitle !== undefined && (
                <AppText color="textSecondary" variant="small">
                  {subtitle}
                </AppText>
              )}
            </View>
            <Touchable
              accessibilityRole="button"
              onPress={closeSheet}
              style={[styles.closeButton, { backgroundColor: colors.surface }]}
            >
              <AppText maxFontSizeMultiplier={1.4} variant="smallStrong">
                {closeLabel}
              </AppText>
            </Touchable>
          </View>
        </View>
        <View aria-hidden={!isTopSheet} collapsable={false} style={styles.body}>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    height: 5,
    marginVertical: 10,
    width: 40,
  },
  content: { paddingHorizontal: SPACING.screen },
  header: { alignItems: 'center', flexDirection: 'row', gap: 12, paddingBottom: 14 },
  titles: { flex: 1 },
  closeButton: {
    borderRadius: RADIUS.pill,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
  },
  body: { gap: 10 },
});
