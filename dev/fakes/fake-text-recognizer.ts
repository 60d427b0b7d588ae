import type { TextLine } from '../../src/domain/ocr/text-line';
import type { TextRecognizer } from '../../src/services/text-recognizer';

export type FakeTextRecognizer = TextRecognizer & {
  /** Sets what every following photo contains. A string is split into lines; an `Error` makes recognition reject. */
  setResult(result: string | TextLine[] | Error): void;
};

export function createFakeTextRecognizer(): FakeTextRecognizer {
  let nextResult: TextLine[] | Error = [];
  return {
    setResult(result) {
      nextResult =
        typeof result === 'string'
          ? result
              .split('\n')
              .filter(Boolean)
              .map((text) => ({ text }))
          : result;
    },
    async recognizeText() {
      if (nextResult instanceof Error) throw nextResult;
      return nextResult;
    },
  };
}
