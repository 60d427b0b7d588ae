export { openReceiptScan } from './receipt-scan';
