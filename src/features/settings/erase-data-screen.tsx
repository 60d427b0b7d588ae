import { useState } from 'react';
import { eraseDataStrings } from '../../i18n/settings';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { SheetScreen } from '../../ui/sheet-screen';
import { SwitchRow } from '../../ui/switch-row';
import { useStartErasure } from '../startup';

/** Asks with a switch, because the second tap of a double tap can hit the confirm button of a dialog. */
export function EraseDataScreen() {
  const startErasure = useStartErasure();
  const [isConfirmed, setIsConfirmed] = useState(false);
  return (
    <SheetScreen
      title={eraseDataStrings.title}
      footer={
        <Button
          variant="danger"
          label={eraseDataStrings.erase}
          isDisabled={!isConfirmed}
          onPress={startErasure}
        />
      }
    >
      <RowCard>
        <ListRow {...eraseDataStrings.erased} />
        <ListRow {...eraseDataStrings.retained} />
      </RowCard>
      <RowCard>
        <SwitchRow title={eraseDataStrings.confirmation} isOn={isConfirmed} onChange={setIsConfirmed} />
      </RowCard>
    </SheetScreen>
  );
}
