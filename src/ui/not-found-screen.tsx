import SearchX from 'lucide-react-native/icons/search-x';
import { commonStrings } from '../i18n/common';
import { navigationStrings } from '../i18n/navigation';
import { Button } from './button';
import { closeScreen } from './close-screen';
import { EmptyState } from './empty-state';
import { Screen } from './screen';
import { ScreenBody } from './screen-body';

/** For an unknown route, or a route whose record no longer exists. */
export function NotFoundScreen() {
  return (
    <Screen>
      <ScreenBody>
        <EmptyState icon={SearchX} {...navigationStrings.notFound}>
          <Button label={commonStrings.back} onPress={closeScreen} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
