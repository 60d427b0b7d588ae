import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Returns the production TypeScript files under `directories`. */
export function readSourceFiles(...directories: string[]): { path: string; text: string }[] {
  return directories
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((name) => join(directory, String(name))),
    )
    .filter((path) => /\.tsx?$/.test(path) && !path.includes('.test.'))
    .map((path) => ({ path, text: readFileSync(path, 'utf8') }));
}

/** Returns the exported functions under `directory`, each with the source text of its first parameter. */
export function listExportedFunctions(directory: string): { name: string; firstParameter: string }[] {
  return readSourceFiles(directory)
    .flatMap(({ text }) => [...text.matchAll(/export (?:async )?function (\w+)[^(]*\(\s*([^,)]*)/g)])
    .map((match) => ({ name: match[1]!, firstParameter: match[2]! }));
}

/** Returns the names that the files under `directories` import. */
export function collectImportedNames(...directories: string[]): Set<string> {
  return new Set(
    readSourceFiles(...directories)
      .flatMap(({ text }) => [...text.matchAll(/import \{([^}]*)\}/g)])
      .flatMap((match) => match[1]!.split(/\W+/)),
  );
}
