import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { urlOf, type Ports } from '@danchu/dev/src/addresses';
import { request } from '@danchu/dev/src/request';
import { ROOT } from '@danchu/dev/src/runner/folders';
import type { Index } from './indexes';
import { unique } from './samples';

type Layer = 'backend' | 'browser';

const FOLDER = join(ROOT, '.cache/index-usage');

/** Keeps the emulator's list of the indexes that a project's queries would use in production. */
export async function saveIndexUsage(layer: Layer, ports: Ports, projectId: string) {
  const project = `projects/${projectId}`;
  const response = await request(
    `${urlOf(ports.firestore)}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  await mkdir(join(FOLDER, layer), { recursive: true });
  await writeFile(join(FOLDER, layer, `${unique()}.json`), await response.text());
}

export const forgetIndexUsage = (layer: Layer) =>
  rm(join(FOLDER, layer), { recursive: true, force: true });

/** One entry for each kind of query in the latest backend and browser runs. */
export async function readIndexUsage(): Promise<Index[]> {
  await mkdir(FOLDER, { recursive: true });
  const files = (await readdir(FOLDER, { recursive: true })).filter((name) =>
    name.endsWith('.json'),
  );
  const texts = await Promise.all(files.map((name) => readFile(join(FOLDER, name), 'utf8')));
  return texts
    .flatMap((text) => JSON.parse(text).reports ?? [])
    .map(({ index: { name, queryScope, fields } }) => ({
      collectionGroup: name.split('/').at(-3),
      queryScope,
      fields,
    }));
}
