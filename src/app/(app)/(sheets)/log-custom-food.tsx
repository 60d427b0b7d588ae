export { LogCustomFoodScreen as default } from '../../../features/food-log/log-custom-food-screen';
