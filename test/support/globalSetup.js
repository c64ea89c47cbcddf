import { servePreviewBuild } from './previewBuild.js';

export default async () => {
  const { url, close } = await servePreviewBuild();
  process.env.PREVIEW_URL = url;
  return close;
};
