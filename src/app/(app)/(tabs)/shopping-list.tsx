export { ShoppingListScreen as default } from '../../../features/shopping-list/shopping-list-screen';
