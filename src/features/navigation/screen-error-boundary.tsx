import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren } from 'react';
import { commonStrings } from '../../i18n/common';
import { navigationStrings } from '../../i18n/navigation';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScreenBody } from '../../ui/screen-body';
import { useAnnouncement } from '../../ui/use-announcement';
import { invalidateStorageQueries } from '../data-access';

function ErrorScreen({ onReset }: { onReset: () => void }) {
  const queryClient = useQueryClient();
  useAnnouncement(navigationStrings.renderError.title);

  function retryScreen() {
    // A failed query would throw its cached error again.
    invalidateStorageQueries(queryClient);
    onReset();
  }

  return (
    <Screen>
      <ScreenBody>
        <EmptyState icon={TriangleAlert} {...navigationStrings.renderError}>
          <Button label={commonStrings.retry} onPress={retryScreen} />
          {router.canGoBack() && <Button variant="text" label={commonStrings.back} onPress={router.back} />}
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}

export class ScreenErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (this.state.hasError) return <ErrorScreen onReset={() => this.setState({ hasError: false })} />;
    return this.props.children;
  }
}
