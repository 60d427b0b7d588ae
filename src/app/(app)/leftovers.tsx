export { LeftoversScreen as default } from '../../features/pantry/leftovers-screen';
