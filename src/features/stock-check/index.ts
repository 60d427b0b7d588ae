export { StockCheckOffer } from './stock-check-offer';
