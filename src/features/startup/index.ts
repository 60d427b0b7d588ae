export { DatabaseGate } from './database-gate';
export { useStartErasure } from './erasure-context';
export { ResourceGate } from './resource-gate';
