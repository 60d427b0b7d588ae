import CameraOff from 'lucide-react-native/icons/camera-off';
import { cameraStrings } from '../../i18n/camera';
import { commonStrings } from '../../i18n/common';
import type { PermissionStatus } from '../../services/permission';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { openSystemSettings } from '../../ui/open-system-settings';

type CameraUnavailableProps = {
  status: PermissionStatus | null;
  permissionReason: string;
  onRequestPermission: () => void;
  onRetry: () => void;
};

export function CameraUnavailable({
  status,
  permissionReason,
  onRequestPermission,
  onRetry,
}: CameraUnavailableProps) {
  if (status === 'granted') {
    return (
      <EmptyState icon={CameraOff} {...cameraStrings.startFailed}>
        <Button variant="secondary" label={commonStrings.retry} onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={CameraOff} title={cameraStrings.permissionNeeded} message={permissionReason}>
      {status === 'denied' ? (
        <Button variant="secondary" label={commonStrings.openSystemSettings} onPress={openSystemSettings} />
      ) : (
        <Button variant="secondary" label={cameraStrings.allow} onPress={onRequestPermission} />
      )}
    </EmptyState>
  );
}
