export { PriceSection } from './price-section';
