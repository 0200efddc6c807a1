import path from 'node:path';
import { parseArgs } from 'node:util';

import { createHttpAnalysisClient } from 'adapters/httpAnalysisClient';
import { type DevEndpoint, startDevEndpoint } from 'dev/devEndpoint';
import { DEV_ANALYSIS_TOKEN } from 'dev/devToken';
import { replayTranscript } from 'dev/replay/replayTranscript';
import { type Score, scoreSources } from 'dev/replay/scoreSources';
import { readTranscript } from 'dev/replay/transcriptFile';
import { runCommand } from 'dev/runCommand';
import { formatWrapUpText } from 'i18n/shareText';

function formatScore({ precision, recall, f1 }: Score, endpoint: DevEndpoint): string {
  const [precisionText, recallText, f1Text] = [precision, recall, f1].map(
    figure => figure?.toFixed(2) ?? 'n/a',
  );
  const caveat = endpoint.isFakeModel ? ' (a fake: not a measure of quality)' : '';
  return `TODO sources: precision ${precisionText}, recall ${recallText}, F1 ${f1Text}; model ${endpoint.modelName}${caveat}`;
}

async function replayFile(filePath: string, endpoint: DevEndpoint, isJson: boolean): Promise<void> {
  const transcript = await readTranscript(filePath);
  const client = createHttpAnalysisClient({ baseUrl: endpoint.url, token: DEV_ANALYSIS_TOKEN });
  const { records, sourceIndexes } = await replayTranscript(transcript, client);
  console.log(
    isJson
      ? JSON.stringify(records)
      : `${formatWrapUpText(records.meeting, records.wrapUp, records.todos)}\n`,
  );
  if (records.meeting.status !== 'wrapped') {
    throw new Error(`The wrap-up failed: errorMessage=${records.wrapUp.errorMessage}`);
  }
  const actions = transcript.referenceUtteranceIndices?.actions;
  if (actions && transcript.labeledSections.includes('actions')) {
    // With --json, standard output has exactly one line per file.
    const stream = isJson ? process.stderr : process.stdout;
    stream.write(`${formatScore(scoreSources(sourceIndexes, actions), endpoint)}\n\n`);
  }
}

runCommand(async () => {
  const { values, positionals: filePaths } = parseArgs({
    options: { json: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  if (filePaths.length === 0) {
    throw new Error('Usage: npm run replay -- [--json] FILE...');
  }
  const endpoint = await startDevEndpoint();
  for (const filePath of filePaths) {
    // npm runs scripts in the project's root and passes the caller's directory as INIT_CWD.
    await replayFile(
      path.resolve(process.env.INIT_CWD ?? '', filePath),
      endpoint,
      values.json,
    ).catch((error: Error) => {
      console.error(`${filePath}: ${error.message}`);
      process.exitCode = 1;
    });
  }
  await endpoint.close();
});
