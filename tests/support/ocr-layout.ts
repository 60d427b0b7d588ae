import type { TextLine } from '../../src/domain/ocr/text-line';

const CHARACTER_WIDTH = 12;
const TEXT_HEIGHT = 24;
const ROW_PITCH = 28;

/** Returns one line for each row of `text`, without boxes. */
export function splitLines(text: string): TextLine[] {
  return text.split('\n').map((row) => ({ text: row.trim() }));
}

/** Returns what a recognizer gives for `text` printed in a monospaced font: two spaces or more start a new line. */
export function layOutLines(text: string): TextLine[] {
  return text.split('\n').flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+(?: \S+)*/g)].map((match) => ({
      text: match[0],
      boundingBox: {
        x: match.index * CHARACTER_WIDTH,
        y: rowIndex * ROW_PITCH,
        width: match[0].length * CHARACTER_WIDTH,
        height: TEXT_HEIGHT,
      },
    })),
  );
}

/** Rotates the photo clockwise. Each box becomes the axis-aligned box around its rotated text. */
export function tiltLines(lines: TextLine[], degrees: number): TextLine[] {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  return lines.map(({ text, boundingBox: box }) => {
    if (!box) return { text };
    const centerX = box.x + box.width / 2;
    const centerY = box.y + box.height / 2;
    const width = box.width * Math.abs(cosine) + box.height * Math.abs(sine);
    const height = box.width * Math.abs(sine) + box.height * Math.abs(cosine);
    const x = centerX * cosine - centerY * sine - width / 2;
    const y = centerX * sine + centerY * cosine - height / 2;
    return { text, boundingBox: { x, y, width, height } };
  });
}
