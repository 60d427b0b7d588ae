export { AddPackageScreen as default } from '../../../features/packages/add-package-screen';
