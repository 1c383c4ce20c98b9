/** Measures each photo of a manifest with the app's pipeline, and prints one JSON line per photo. */
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { createDetector } from '@/features/measure/detection/createDetector';
import { DetectionError } from '@/features/measure/detection/DetectionError';

import { createNodeServices } from './createNodeServices';
import { manifestEntrySchema, measurePhoto } from './measurePhoto';

function printJsonLine(record: object): void {
  const roundNumber = (_key: string, value: unknown): unknown =>
    typeof value === 'number' ? Number(value.toFixed(2)) : value;
  console.log(JSON.stringify(record, roundNumber));
}

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { models: { type: 'string' } },
  });
  const [manifestPath] = positionals;
  if (manifestPath === undefined) throw new Error('Usage: npm run measure -- [--models DIRECTORY] MANIFEST');
  const manifest = z.array(manifestEntrySchema).safeParse(JSON.parse(await readFile(manifestPath, 'utf8')));
  if (!manifest.success)
    throw new Error(`Invalid manifest ${manifestPath}:\n${z.prettifyError(manifest.error)}`);

  const detector = createDetector(await createNodeServices(values.models));
  await detector.loadModels();
  for (const entry of manifest.data) {
    const startTimeMs = performance.now();
    try {
      const measurement = await measurePhoto(detector, entry);
      printJsonLine({ ...measurement, durationMs: Math.round(performance.now() - startTimeMs) });
    } catch (error) {
      if (!(error instanceof DetectionError)) throw error;
      printJsonLine({ error: `${error.code}: ${error.message}` });
    }
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
