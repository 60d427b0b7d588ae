export { LogFoodScreen as default } from '../../../features/food-log/log-food-screen';
