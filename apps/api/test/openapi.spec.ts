import { expect, it } from 'vitest';
import { createOpenApiDocument } from './openapi-document';
import { startTestApi } from './test-api';

/** zod repeats each `format`, such as date-time, as a long regular expression. */
function omitFormatPattern(_key: string, value) {
  return value?.format ? { ...value, pattern: undefined } : value;
}

it('matches docs/openapi.json, which `npm run openapi` regenerates', async () => {
  const api = await startTestApi();

  const document = createOpenApiDocument(api.app);

  await expect(`${JSON.stringify(document, omitFormatPattern, 2)}\n`).toMatchFileSnapshot(
    '../../../docs/openapi.json',
  );
});
