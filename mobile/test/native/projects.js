import fs from 'node:fs';
import path from 'node:path';

export const APP_ROOT = path.join(__dirname, '..', '..');

export const read = (file, encoding = 'utf8') =>
  fs.readFileSync(path.join(APP_ROOT, file), encoding);

export const exists = (file) => fs.existsSync(path.join(APP_ROOT, file));

/** The files under a folder whose names match, as paths from the app's root. */
export const filesIn = (folder, pattern) =>
  fs
    .readdirSync(path.join(APP_ROOT, folder), { recursive: true })
    .map((file) => `${folder}/${file.replaceAll('\\', '/')}`)
    .filter((file) => pattern.test(file))
    .sort();

export const captures = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);
