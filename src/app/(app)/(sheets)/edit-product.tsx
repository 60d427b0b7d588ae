export { EditProductScreen as default } from '../../../features/product-form/edit-product-screen';
