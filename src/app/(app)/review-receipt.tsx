export { ReviewReceiptScreen as default } from '../../features/receipts/review-receipt-screen';
