import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { commonStrings } from '../../i18n/common';
import { IconButton } from '../../ui/icon-button';
import { Box, Text } from '../../ui/primitives';
import { Screen } from '../../ui/screen';
import { ScreenBody } from '../../ui/screen-body';
import { useAnnouncement } from '../../ui/use-announcement';

type StepScreenProps = PropsWithChildren<{
  title: string;
  message?: string;
  footer?: ReactNode;
  onBack: () => void;
}>;

/** A step that takes the place of a screen. It is not a route, because the recovery screen has no navigator. */
export function StepScreen({ title, message, footer, onBack, children }: StepScreenProps) {
  useAnnouncement(title);
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (Platform.OS === 'android')
      return BackHandler.addEventListener('hardwareBackPress', () => handleBackPress()).remove;
  }, []);

  return (
    <Screen>
      <Box alignItems="flex-start" paddingHorizontal="l" paddingVertical="s">
        <IconButton icon={ChevronLeft} label={commonStrings.back} onPress={onBack} />
      </Box>
      <ScreenBody footer={footer}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {message ? <Text color="muted">{message}</Text> : null}
        {children}
      </ScreenBody>
    </Screen>
  );
}
