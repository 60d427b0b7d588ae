export { AdSlot } from './ad-slot';
