import { setTimeout } from 'node:timers/promises';
import { COMMAND_TIMEOUT_MS } from '@casita/contracts';
import { expect } from '@playwright/test';
import { test } from '../support/deployment';

const REPORT_INTERVAL_MS = 10;

async function killAndRestartApi({ api }) {
  await api.stopProcess('SIGKILL');
  await api.startProcess();
}

async function interruptHubLink({ hubLink }, linkState: 'cut' | 'stalled', durationMs: number) {
  hubLink.setLinkState(linkState);
  await setTimeout(durationMs);
  hubLink.setLinkState('up');
}

const FAULTS = {
  'three kills of the API': async (deployment) => {
    for (let killCount = 0; killCount < 3; killCount += 1) {
      await killAndRestartApi(deployment);
      await setTimeout(300);
    }
  },
  'a broker restart': async ({ broker }) => {
    await broker.server.stopProcess();
    await broker.server.startProcess();
  },
  'a cut hub link': (deployment) => interruptHubLink(deployment, 'cut', 1000),
  'a stalled hub link': (deployment) => interruptHubLink(deployment, 'stalled', 12_000),
};

/** Opens and closes the window until `operation` settles, and returns the number of reports. */
async function reportChangesDuring(contact, operation: Promise<unknown>) {
  let reportCount = 0;
  const timer = setInterval(() => {
    for (const isClosed of [false, true]) contact.reportValues({ contact: isClosed });
    reportCount += 2;
  }, REPORT_INTERVAL_MS);
  await operation.finally(() => clearInterval(timer));
  return reportCount;
}

/** Reports arrive in order, so the alarm's push proves that every earlier report was handled. */
async function waitForBacklog({ smoke, listPushTitles }) {
  smoke.reportValues({ smoke: true });
  await expect.poll(listPushTitles, { timeout: 90_000 }).toContain('Smoke detected');
}

for (const [faultName, injectFault] of Object.entries(FAULTS)) {
  test(`stores every sensor event exactly once across ${faultName}`, async ({ deployment }) => {
    const fault = setTimeout(300).then(() => injectFault(deployment));

    const reportCount = await reportChangesDuring(deployment.contact, fault);

    await waitForBacklog(deployment);
    expect(await deployment.resident.countEvents(deployment.contact)).toBe(reportCount);
  });

  test(`gives an open command a final status across ${faultName}`, async ({ deployment }) => {
    const { resident, outlet } = deployment;
    outlet.behavior = 'never_respond';
    const command = await resident.postCommand(outlet, 'set_power', { on: true });

    await injectFault(deployment);

    expect(await resident.waitForFinalStatus(command)).toBe('timeout');
  });
}

test('does not deliver an unlock that a stalled link held past its timeout', async ({
  deployment,
}) => {
  const { resident, nukiLock, unit } = deployment;
  const stall = interruptHubLink(deployment, 'stalled', COMMAND_TIMEOUT_MS + 500);

  const command = await resident.postCommand(nukiLock, 'set_lock', { locked: false });

  await stall;
  await waitForBacklog(deployment);
  expect(command.status).toBe('sent');
  expect(unit.hub.receivedCommands.filter(({ topic }) => topic.endsWith('lockAction'))).toEqual([]);
});

test('pushes an alarm when the API is killed between its commit and its delivery', async ({
  deployment,
}) => {
  const { pushGateway } = deployment.simulators;
  pushGateway.behaviorByToken.set('push-token', 'no_response');
  deployment.smoke.reportValues({ smoke: true });
  await expect.poll(() => pushGateway.attempts.length).toBe(1);
  pushGateway.behaviorByToken.clear();

  await killAndRestartApi(deployment);

  await expect.poll(deployment.listPushTitles).toEqual(['Smoke detected']);
  expect(await deployment.resident.countEvents(deployment.smoke)).toBe(1);
});
