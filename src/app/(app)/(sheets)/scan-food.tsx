export { ScanFoodScreen as default } from '../../../features/food-log/scan-food-screen';
