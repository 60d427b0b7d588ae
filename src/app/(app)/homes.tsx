export { HomesScreen as default } from '../../features/homes/homes-screen';
