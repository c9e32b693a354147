import { useIsFocused, useNavigation } from '@react-navigation/native';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Heading } from '../../components/common/Heading';
import { IconButton } from '../../components/common/IconButton';
import { ProBenefits } from '../../components/pro/ProBenefits';
import { PurchaseForm } from '../../components/pro/PurchaseForm';
import { SpringScene } from '../../components/scene/SpringScene';
import { StatusBarBackground } from '../../components/scene/StatusBarBackground';
import { RADIUS, SPACING } from '../../constants/layout';
import { STORE_MESSAGES } from '../../constants/storeMessages';
import { useAppContext } from '../../hooks/useAppContext';
import { useScene } from '../../hooks/useScene';
import { useIsShortScreen } from '../../hooks/useScreenSize';
import { useIsPro } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import { showNotice } from '../../stores/noticeStore';
import { clearPaywallRequest } from '../../stores/proStore';

export function PaywallScreen(): ReactElement {
  const app = useAppContext();
  const navigation = useNavigation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const scene = useScene('evening');
  const isFocused = useIsFocused();
  const isShortScreen = useIsShortScreen();
  const isPro = useIsPro();
  const [wasProOnOpen] = useState(isPro);
  const [request] = useState(app.proStore.getState().paywallRequest);

  useEffect(() => clearPaywallRequest(app), [app]);

  // Pro can arrive from a purchase, a restore or the approval of a pending purchase.
  useEffect(() => {
    if (!isPro || wasProOnOpen || !isFocused) return;
    showNotice(app, STORE_MESSAGES.purchased, 'success');
    navigation.goBack();
    request?.onUnlock?.();
  }, [app, isFocused, isPro, navigation, request, wasProOnOpen]);

  return (
    <View style={styles.screen}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <SpringScene
          isMascotHappy={wasProOnOpen}
          scene={scene}
          style={[styles.scene, { paddingTop: insets.top + 22 }]}
        />
        <View
          style={[
            styles.panel,
            isShortScreen && styles.raisedPanel,
            { backgroundColor: colors.background, paddingBottom: insets.bottom + 4 },
          ]}
        >
          <Heading isCentered variant="title">
            Stillspring Pro
          </Heading>
          {wasProOnOpen && (
            <AppText color="textSecondary" isCentered>
              You have Pro. All of this is yours.
            </AppText>
          )}
          <ProBenefits />
          {wasProOnOpen ? (
            <>
              <Button label="Done" onPress={navigation.goBack} />
              <AppText color="textSecondary" isCentered style={styles.terms} variant="caption">
                If you subscribe, you can manage or cancel in your store account.
              </AppText>
            </>
          ) : (
            <PurchaseForm />
          )}
        </View>
      </ScrollView>
      <StatusBarBackground scene={scene} />
      <View style={[styles.closeButton, { top: insets.top + 6 }]}>
        <IconButton
          backgroundColor={scene.overlay.control}
          color={scene.overlay.text}
          icon={XIcon}
          label="Close"
          onPress={navigation.goBack}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  scene: { flexGrow: 1 },
  panel: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    gap: SPACING.betweenCards,
    marginTop: -RADIUS.sheet,
    paddingHorizontal: SPACING.screen,
    paddingTop: 18,
  },
  // Covers the pool, so that the purchase button is in view without scrolling.
  raisedPanel: { marginTop: -80, gap: 8 },
  terms: { paddingBottom: 8 },
  closeButton: { position: 'absolute', right: SPACING.screen },
});
