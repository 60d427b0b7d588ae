export { useBarcodeLookup } from './use-barcode-lookup';
export { useLookupQueue } from './use-lookup-queue';
