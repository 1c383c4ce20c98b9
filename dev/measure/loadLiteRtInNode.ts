import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';

import { loadLiteRt } from '@litertjs/core';

const WASM_DIRECTORY = path.resolve(__dirname, '../../node_modules/@litertjs/core/wasm');

/** Stands in for a worker's `importScripts`, through which LiteRT.js expects to receive `ModuleFactory`. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}; return ModuleFactory;`;
  const evaluateScript = compileFunction(source, ['require', '__dirname', 'console']);
  // LiteRT logs its start-up, which must not mix with the measurements.
  const silentConsole = { ...console, log: () => undefined, error: () => undefined };
  Object.assign(globalThis, {
    ModuleFactory: evaluateScript(createRequire(scriptPath), WASM_DIRECTORY, silentConsole),
  });
}

/** LiteRT.js supports only browsers, so this defines the globals of a web worker that it reads. */
export async function loadLiteRtInNode(): Promise<void> {
  Object.assign(globalThis, { self: globalThis, importScripts });
  if (!('navigator' in globalThis)) Object.assign(globalThis, { navigator: {} });
  // LiteRT.js always asks for a WebGPU device, and warns with a stack trace when there is none.
  const { warn } = console;
  console.warn = () => undefined;
  await loadLiteRt(`${WASM_DIRECTORY}/`).finally(() => (console.warn = warn));
}
