import type { Services } from '../../src/services/services';
import { loadSampleHousehold } from '../sample-data/load-sample-household';
import { PanelButton, Row, Section } from './controls';

export function AppSection({ services, onRestartApp }: { services: Services; onRestartApp: () => void }) {
  async function loadHousehold() {
    const result = await services.database.open();
    if (result.status !== 'opened') throw new Error(`database.open returned the status "${result.status}"`);
    loadSampleHousehold(result.connection, services.clock.getCurrentTime());
    onRestartApp();
  }

  return (
    <Section title="App">
      <Row>
        <PanelButton label="Load sample household" onPress={loadHousehold} />
        <PanelButton label="Restart app" onPress={onRestartApp} />
      </Row>
    </Section>
  );
}
