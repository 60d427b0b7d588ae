export { MIN_QUEUE_INTERVAL_MS, reserveProductRead } from './reserve-product-read';
export { useBackgroundLookup } from './use-background-lookup';
export { useBarcodeLookup } from './use-barcode-lookup';
export { useLookupQueue } from './use-lookup-queue';
