/** Copies the WebAssembly builds of CanvasKit and LiteRT to the directory that the preview serves. */
import { cpSync } from 'node:fs';
import path from 'node:path';

const packagesDirectory = path.resolve(__dirname, '../../node_modules');
const outputDirectory = path.resolve(__dirname, '../public/wasm');

cpSync(path.join(packagesDirectory, '@litertjs/core/wasm'), outputDirectory, { recursive: true });
cpSync(
  path.join(packagesDirectory, 'canvaskit-wasm/bin/full/canvaskit.wasm'),
  path.join(outputDirectory, 'canvaskit.wasm'),
);
