export { ProductDetailFields, ProductNameField } from './product-fields';
export { createProductInput, createProductSchema } from './product-schema';
