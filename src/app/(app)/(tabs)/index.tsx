export { PantryScreen as default } from '../../../features/pantry/pantry-screen';
