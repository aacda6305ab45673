import { readFileSync } from 'node:fs';
import { strToU8 } from 'fflate';
import { preflight, proofOf } from '../../book/proof';
import { finish } from '../../core/job';
import { fonts } from '../../page/testing/fonts';
import { pagesOf } from '../../tools/make';
import { toolOf } from '../../tools/registry';
import { isBook } from '../project';
import { memoryHost } from './memoryHost';

/** A stored library: each file's text by its path. */
export const fixture = (name) =>
  JSON.parse(readFileSync(new URL(`../fixtures/${name}.json`, import.meta.url), 'utf8'));

export function hostWith(stored) {
  const host = memoryHost();
  for (const [path, text] of Object.entries(stored)) host.disk.files.set(path, strToU8(text));
  return host;
}

export function pagesIn(project) {
  if (!isBook(project)) return pagesOf(toolOf(project), project.payload, project.pageSetup, fonts).pages;
  const proof = finish(proofOf(project.payload, fonts));
  finish(preflight(project.payload, proof));
  return [...proof.pages, proof.cover];
}

/** Everything on every page of each project. */
export async function printedBy(library) {
  const printed = {};
  for (const { id } of (await library.listProjects()).rows) {
    const items = pagesIn((await library.loadProject(id)).value).map((page) => page.draw());
    printed[id] = JSON.stringify(items, (key, value) => (key === 'face' ? value.name : value));
  }
  return printed;
}
