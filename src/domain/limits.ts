// Input past one of these limits is refused with a message.

export const MAX_NAME_LENGTH = 200;
export const MAX_INGREDIENTS_LENGTH = 10_000;
export const MAX_PACKAGE_COUNT = 99;
export const MAX_PASTED_ITEM_COUNT = 500;
export const MAX_OCR_LINE_COUNT = 2000;
export const MAX_PRODUCT_RESPONSE_BYTES = 1_000_000;
