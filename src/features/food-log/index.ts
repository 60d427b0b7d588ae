export { FoodLogList } from './food-log-list';
