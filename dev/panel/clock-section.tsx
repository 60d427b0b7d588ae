import { millisecondsInDay, millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useState, useSyncExternalStore } from 'react';
import type { FakeClock } from '../fakes/fake-clock';
import { PanelButton, PanelInput, PanelText, Row, Section } from './controls';
import { formatTime } from './format-time';

export function ClockSection({ clock }: { clock: FakeClock }) {
  const currentTime = useSyncExternalStore(clock.subscribe, () => formatTime(clock.getCurrentTime()));
  const [text, setText] = useState(currentTime);
  const typedTime = parseISO(text);
  return (
    <Section title="Clock">
      <PanelText testID="clock-time">{currentTime}</PanelText>
      <Row>
        <PanelButton label="+1 hour" onPress={() => clock.advanceTime(millisecondsInHour)} />
        <PanelButton label="+1 day" onPress={() => clock.advanceTime(millisecondsInDay)} />
        <PanelButton label="+1 week" onPress={() => clock.advanceTime(millisecondsInWeek)} />
        <PanelButton label="Reset clock" onPress={() => clock.offsetMs.set(0)} />
      </Row>
      <PanelInput label="Local time" value={text} onChangeText={setText} />
      <PanelButton
        label="Set time"
        isDisabled={!isValid(typedTime)}
        onPress={() => clock.setTime(typedTime)}
      />
    </Section>
  );
}
