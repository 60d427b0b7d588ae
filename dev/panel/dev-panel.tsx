import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import type { DevServices } from '../dev-services';
import { AppSection } from './app-section';
import { CameraSection } from './camera-section';
import { ClockSection } from './clock-section';
import { PanelButton } from './controls';
import { DeviceSection } from './device-section';
import { NotificationsSection } from './notifications-section';
import { OcrSection } from './ocr-section';
import { SharingSection } from './sharing-section';
import { SpeechSection } from './speech-section';
import { StoreSection } from './store-section';

const styles = StyleSheet.create({
  // Narrower than the screens' margin, so that it covers no control.
  handle: { position: 'absolute', right: 0, top: '45%', width: 12, height: 56, alignItems: 'flex-end' },
  handleBar: { flex: 1, width: 3, borderRadius: 2, backgroundColor: '#80808066' },
  panel: { flex: 1, backgroundColor: '#1E2226' },
  header: { padding: 16 },
});

export function DevPanel({ services, fakes, onRestartApp }: DevServices & { onRestartApp: () => void }) {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  function restartApp() {
    closePanel();
    onRestartApp();
  }

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <View style={styles.handleBar} />
      </Pressable>
    );
  }
  return (
    <Modal onRequestClose={closePanel}>
      <SafeAreaProvider>
        <SafeAreaView testID="dev-panel" style={styles.panel}>
          <View style={styles.header}>
            <PanelButton label="Close dev panel" onPress={closePanel} />
          </View>
          <ScrollView automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps="handled">
            <AppSection services={services} onRestartApp={restartApp} />
            {fakes.camera && <CameraSection camera={fakes.camera} onDone={closePanel} />}
            <OcrSection textRecognizer={fakes.textRecognizer} clock={fakes.clock} onDone={closePanel} />
            <SpeechSection speechRecognizer={fakes.speechRecognizer} onDone={closePanel} />
            <ClockSection clock={fakes.clock} />
            <DeviceSection fakes={fakes} />
            <StoreSection entitlements={fakes.entitlements} adBanner={fakes.adBanner} />
            {fakes.notificationScheduler && (
              <NotificationsSection scheduler={fakes.notificationScheduler} onDone={closePanel} />
            )}
            {fakes.sharing && <SharingSection sharing={fakes.sharing} />}
          </ScrollView>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}
