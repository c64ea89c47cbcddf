/**
 * `{ catalogUrl, clockOffset, runId, banner, textScale }`. The launcher passes them through Expo;
 * tests, which use a static build, set the global before the page loads.
 */
export const settings =
  window.previewSettings ?? JSON.parse(process.env.EXPO_PUBLIC_PREVIEW_SETTINGS);
