declare module '*.tflite' {
  /** Metro's id of the bundled asset. */
  const assetId: number;
  export default assetId;
}
