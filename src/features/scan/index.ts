export { BarcodeScanner } from './barcode-scanner';
