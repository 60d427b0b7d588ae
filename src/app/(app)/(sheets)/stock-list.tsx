export { StockListScreen as default } from '../../../features/stocking/stock-list-screen';
