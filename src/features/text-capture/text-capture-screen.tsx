import CameraIcon from 'lucide-react-native/icons/camera';
import { useRef, useState } from 'react';
import { textCaptureStrings } from '../../i18n/text-capture';
import type { PhotoCaptureHandle } from '../../services/camera';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { closeScreen } from '../../ui/close-screen';
import { LoadingState } from '../../ui/loading-state';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Box } from '../../ui/primitives';
import { CameraScreen, Viewfinder } from '../camera';
import { type CaptureRequest, useCaptureRequest } from './capture-request';
import { useCaptureSession } from './use-capture-session';

const TYPE_INSTEAD_ACTION = { label: textCaptureStrings.typeInstead, onPress: closeScreen };

function TextCamera({ request }: { request: CaptureRequest<unknown> }) {
  const { camera } = useServices();
  const photoCapture = useRef<PhotoCaptureHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const { status, progress, takePhoto, finishCapture } = useCaptureSession(request);

  return (
    <CameraScreen
      renderPreview={(props) => (
        <camera.PhotoCapture {...props} ref={photoCapture} onReady={() => setIsCameraReady(true)} />
      )}
      permissionReason={textCaptureStrings.permissionReason}
      fallbackFooter={<Button {...TYPE_INSTEAD_ACTION} />}
      footer={
        <>
          <Button
            icon={CameraIcon}
            label={progress ? textCaptureStrings.takeNextPhoto : textCaptureStrings.takePhoto}
            isDisabled={!isCameraReady || status === 'reading'}
            onPress={() => void takePhoto(photoCapture.current)}
          />
          {progress && (
            <Button
              variant="secondary"
              label={textCaptureStrings.finish}
              isDisabled={status === 'reading'}
              onPress={() => finishCapture(progress.value)}
            />
          )}
        </>
      }
    >
      {status === 'reading' ? (
        <Box flexGrow={1} justifyContent="center" alignItems="center">
          <Card>
            <LoadingState message={textCaptureStrings.reading} />
          </Card>
        </Box>
      ) : (
        <>
          {status !== 'idle' && (
            <Banner
              tone="warning"
              {...textCaptureStrings.failures[status]}
              action={progress ? undefined : TYPE_INSTEAD_ACTION}
            />
          )}
          <Viewfinder
            aspectRatio={request.aspectRatio}
            instruction={
              progress ? textCaptureStrings.nextPhotoInstruction(progress.photos.length) : request.instruction
            }
          />
        </>
      )}
    </CameraScreen>
  );
}

/** Opened by `openTextCapture`. A link to it has no request. */
export function TextCaptureScreen() {
  const request = useCaptureRequest();
  return request ? <TextCamera request={request} /> : <NotFoundScreen />;
}
