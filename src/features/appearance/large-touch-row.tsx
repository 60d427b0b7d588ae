import { appearanceStrings } from '../../i18n/appearance';
import { SwitchRow } from '../../ui/switch-row';
import { usePreference } from '../data-access';
import { largeTouchPreference } from './display-preferences';

export function LargeTouchRow() {
  const [isLargeTouch, setIsLargeTouch] = usePreference(largeTouchPreference);
  return (
    <SwitchRow
      title={appearanceStrings.largeTouch}
      subtitle={appearanceStrings.largeTouchHint}
      isOn={isLargeTouch}
      onChange={setIsLargeTouch}
    />
  );
}
