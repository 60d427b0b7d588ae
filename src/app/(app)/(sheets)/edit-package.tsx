export { EditPackageScreen as default } from '../../../features/packages/edit-package-screen';
