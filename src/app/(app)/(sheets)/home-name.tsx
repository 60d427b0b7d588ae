export { HomeNameScreen as default } from '../../../features/homes/home-name-screen';
