import type { Category } from '../../product/category';

/** Comma-separated phrases for each category. */
export type Vocabulary = Partial<Record<Category, string>>;
