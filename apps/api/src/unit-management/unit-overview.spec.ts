import { SAFE_HUB_SETTINGS } from '@casita/simulators';
import { describe, expect, it } from 'vitest';
import { startOccupiedUnit } from '../../test/test-resident';

describe('GET /platform/units/{id}', () => {
  it('names an unsafe hub setting', async () => {
    const { api, unit, hub } = await startOccupiedUnit();

    hub.publishSettings({ ...SAFE_HUB_SETTINGS, availability: { enabled: false } });

    await api.waitForIdle();
    expect((await api.platformClient.getUnit(unit.id)).hubConfigErrors).toEqual([
      'availability.enabled must be true, received false',
    ]);
  });

  it('names a detector whose alarm the API cannot read', async () => {
    const { api, unit, hub } = await startOccupiedUnit();

    const { hardwareId } = hub.addZigbeeDevice('Attic', {
      model: 'SD-1',
      description: 'Smoke detector',
      exposes: [],
    });

    await api.waitForIdle();
    expect((await api.platformClient.getUnit(unit.id)).unsupportedDetectors).toEqual([
      { hardwareId, model: 'SD-1' },
    ]);
  });
});
