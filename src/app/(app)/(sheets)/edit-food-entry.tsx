export { EditEntryScreen as default } from '../../../features/food-log/edit-entry-screen';
