export { ShareHomeScreen as default } from '../../features/sharing/share-home-screen';
