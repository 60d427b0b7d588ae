export { EditItemScreen as default } from '../../../features/shopping-list/edit-item-screen';
