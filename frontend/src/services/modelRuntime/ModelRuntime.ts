export type ModelName = 'locator' | 'refiner' | 'outliner';

export interface Model {
  /** Runs the model on RGBA bytes. The caller owns the output, and must await one run before the next. */
  run(input: Uint8Array): Promise<Float32Array>;
}

export interface ModelRuntime {
  loadModel(name: ModelName): Promise<Model>;
}
