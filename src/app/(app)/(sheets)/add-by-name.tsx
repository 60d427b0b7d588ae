export { AddByNameScreen as default } from '../../../features/stocking/add-by-name-screen';
