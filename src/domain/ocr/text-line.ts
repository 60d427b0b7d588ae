/** In pixels from the top left corner of the photo. */
export type BoundingBox = { x: number; y: number; width: number; height: number };

export type TextLine = { text: string; boundingBox?: BoundingBox };
