export { DatabaseGate } from './database-gate';
export { ResourceGate } from './resource-gate';
