import { readdirSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.resolve(__dirname, '../../src/app');

/** Returns the pathname of every route file: `(app)/(sheets)/budget.tsx` is `/budget`. */
export function listRoutes(): string[] {
  return readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && path.basename(file) !== '_layout.tsx')
    .map((file) => {
      const segments = file.replace(/\.tsx$/, '').split(path.sep);
      return `/${segments.filter((segment) => !segment.startsWith('(') && segment !== 'index').join('/')}`;
    })
    .sort();
}
