export { AddFoodScreen as default } from '../../../features/food-log/add-food-screen';
