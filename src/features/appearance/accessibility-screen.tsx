import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { appearanceStrings } from '../../i18n/appearance';
import { RowCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Box } from '../../ui/primitives';
import { Screen } from '../../ui/screen';
import { ScreenBody } from '../../ui/screen-body';
import { Section } from '../../ui/section';
import { StackHeader } from '../../ui/stack-header';
import { COLOR_BLINDNESS_MODES } from '../../ui/theme/signal-colors';
import { usePreference } from '../data-access';
import { colorBlindnessPreference } from './display-preferences';
import { LargeTouchRow } from './large-touch-row';
import { SignalColorPreview } from './signal-color-preview';

export function AccessibilityScreen() {
  const [selectedMode, setSelectedMode] = usePreference(colorBlindnessPreference);
  return (
    <Screen>
      <StackHeader title={appearanceStrings.accessibility} />
      <ScreenBody>
        <RowCard>
          <LargeTouchRow />
        </RowCard>
        <Section title={appearanceStrings.colorBlindness}>
          <Box role="radiogroup" aria-label={appearanceStrings.colorBlindness}>
            <RowCard>
              <SignalColorPreview />
              {COLOR_BLINDNESS_MODES.map((mode) => (
                <ListRow
                  key={mode}
                  role="radio"
                  aria-checked={mode === selectedMode}
                  {...appearanceStrings.colorBlindnessModes[mode]}
                  trailing={
                    mode === selectedMode ? (
                      <Icon icon={CircleCheck} color="primary" />
                    ) : (
                      <Icon icon={Circle} color="outline" />
                    )
                  }
                  onPress={() => setSelectedMode(mode)}
                />
              ))}
            </RowCard>
          </Box>
        </Section>
      </ScreenBody>
    </Screen>
  );
}
