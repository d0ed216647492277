import { join } from 'node:path';
import { expect } from '@playwright/test';
import { test } from '../support/dev-server';
import { REPOSITORY_DIRECTORY } from '../support/server-process';
import { SCENARIOS } from './scenarios';
import { ScreenRecorder } from './screen-recorder';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const LOCAL_HOUR_BY_THEME = { light: 10, dark: 21 };
const LANGUAGE_TAGS = { en: 'en-US', es: 'es-MX' };

/** The automatic theme follows the time of day, so a theme is selected through the timezone. */
function findTimezoneAtHour(localHour: number) {
  const offsetHours = ((localHour - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign in an Etc/GMT name is the opposite of its UTC offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

function describeVariant(viewport, theme: string, language: 'en' | 'es') {
  const variantName = `${viewport.width}x${viewport.height}-${theme}-${language}`;
  const timezone = findTimezoneAtHour(LOCAL_HOUR_BY_THEME[theme]);

  test.describe(variantName, () => {
    test.use({
      viewport,
      deviceScaleFactor: 2,
      locale: LANGUAGE_TAGS[language],
      timezoneId: timezone,
    });

    for (const runScenario of SCENARIOS) {
      test(runScenario.name, async ({ page, devServer }) => {
        for (const { id, label } of (await devServer.callConsole('GET', '/state')).units) {
          await devServer.callConsole('PUT', `/platform/units/${id}`, {
            propertyId: 'alder-court',
            label,
            timezone,
          });
        }
        const recorder = new ScreenRecorder(page, devServer, language);
        recorder.outputDirectory = join(REPOSITORY_DIRECTORY, 'screenshots', variantName);

        await runScenario(recorder);

        expect(await page.pageErrors()).toEqual([]);
      });
    }
  });
}

for (const viewport of VIEWPORTS) {
  for (const theme of Object.keys(LOCAL_HOUR_BY_THEME)) {
    for (const language of Object.keys(LANGUAGE_TAGS)) describeVariant(viewport, theme, language);
  }
}
