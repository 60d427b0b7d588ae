import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Flashlight from 'lucide-react-native/icons/flashlight';
import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { cameraStrings } from '../../i18n/camera';
import { commonStrings } from '../../i18n/common';
import type { CameraPreviewProps } from '../../services/camera';
import { closeScreen } from '../../ui/close-screen';
import { IconButton } from '../../ui/icon-button';
import { Box, useAppTheme } from '../../ui/primitives';
import { Screen } from '../../ui/screen';
import { ScreenBody } from '../../ui/screen-body';
import { ThemeOverride } from '../../ui/theme/theme-override';
import { usePermission } from '../data-access';
import { CameraUnavailable } from './camera-unavailable';

type CameraScreenProps = PropsWithChildren<{
  renderPreview: (props: CameraPreviewProps) => ReactNode;
  /** Why the screen needs the camera. It is shown when the permission is missing. */
  permissionReason: string;
  headerCenter?: ReactNode;
  footer?: ReactNode;
  /** Replaces `footer` while the camera is unavailable, with a way to go on without it. */
  fallbackFooter?: ReactNode;
  /** Shown above the explanation while the camera is unavailable. */
  fallbackAction?: ReactNode;
  /** Drawn at the bottom edge, in the app's own colour scheme. */
  panel?: ReactNode;
  onClose?: () => void;
}>;

/** A full-screen camera with its permission request and torch. `children` are drawn over the preview. */
export function CameraScreen({
  renderPreview,
  permissionReason,
  headerCenter,
  footer,
  fallbackFooter,
  fallbackAction,
  panel,
  onClose = closeScreen,
  children,
}: CameraScreenProps) {
  const { colorScheme } = useAppTheme().options;
  const isFocused = useIsFocused();
  const { status, requestPermission } = usePermission('camera');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isUnavailable = hasFailed || (status !== null && status !== 'granted');
  const isRunning = isFocused && status === 'granted' && !hasFailed;
  if (isTorchOn && !isRunning) setIsTorchOn(false);

  useEffect(() => {
    if (status === 'undetermined') void requestPermission();
  }, [status, requestPermission]);

  return (
    <ThemeOverride colorScheme="dark">
      <Screen>
        {isFocused && <StatusBar style="light" />}
        {isRunning && (
          <Box style={StyleSheet.absoluteFill}>
            {renderPreview({ isTorchOn, onError: () => setHasFailed(true) })}
          </Box>
        )}
        <Box
          flexDirection="row"
          alignItems="center"
          justifyContent="space-between"
          gap="xs"
          paddingHorizontal="l"
          paddingVertical="s"
        >
          <IconButton icon={X} label={commonStrings.close} onPress={onClose} />
          {headerCenter}
          <IconButton
            icon={Flashlight}
            variant={isTorchOn ? 'primary' : 'card'}
            label={isTorchOn ? cameraStrings.turnTorchOff : cameraStrings.turnTorchOn}
            isDisabled={!isRunning}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Box>
        <ScreenBody footer={isUnavailable ? fallbackFooter : footer}>
          {isUnavailable && fallbackAction}
          {isUnavailable ? (
            <CameraUnavailable
              status={status}
              permissionReason={permissionReason}
              onRequestPermission={requestPermission}
              onRetry={() => setHasFailed(false)}
            />
          ) : (
            children
          )}
        </ScreenBody>
        {panel && <ThemeOverride colorScheme={colorScheme}>{panel}</ThemeOverride>}
      </Screen>
    </ThemeOverride>
  );
}
