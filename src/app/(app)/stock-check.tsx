export { StockCheckScreen as default } from '../../features/stock-check/stock-check-screen';
