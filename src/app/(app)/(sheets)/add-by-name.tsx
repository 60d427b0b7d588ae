export { AddByNameScreen as default } from '../../../features/packages/add-by-name-screen';
