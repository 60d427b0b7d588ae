export { EraseDataScreen as default } from '../../../features/settings/erase-data-screen';
