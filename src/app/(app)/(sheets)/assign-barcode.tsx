export { AssignBarcodeScreen as default } from '../../../features/stocking/assign-barcode-screen';
