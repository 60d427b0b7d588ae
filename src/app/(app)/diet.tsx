export { DietScreen as default } from '../../features/diet/diet-screen';
