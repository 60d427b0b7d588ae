import { router } from 'expo-router';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { scanStrings } from '../../i18n/scan';
import { useServices } from '../../services/services-context';
import { Chip } from '../../ui/chip';
import { CameraScreen, Viewfinder } from '../camera';
import { BarcodeForm } from './barcode-form';
import { useSingleHit } from './use-single-hit';

export function ScanScreen() {
  const { camera, haptics } = useServices();
  const [isTyping, setIsTyping] = useState(false);

  function openAddPackage(barcode: string) {
    setIsTyping(false);
    router.navigate({ pathname: '/add-package', params: { barcode } });
  }

  const handleBarcodeScanned = useSingleHit((barcode) => {
    haptics.playFeedback('success');
    openAddPackage(barcode);
  });

  return (
    <CameraScreen
      renderPreview={(props) => <camera.BarcodeScanner {...props} onBarcodeScanned={handleBarcodeScanned} />}
      permissionReason={scanStrings.permissionReason}
      footer={isTyping && <BarcodeForm autoFocus onSubmit={openAddPackage} />}
      fallbackFooter={<BarcodeForm onSubmit={openAddPackage} />}
    >
      <Viewfinder aspectRatio={1.7} instruction={scanStrings.instruction}>
        {!isTyping && (
          <Chip icon={KeyboardIcon} label={scanStrings.typeBarcode} onPress={() => setIsTyping(true)} />
        )}
      </Viewfinder>
    </CameraScreen>
  );
}
