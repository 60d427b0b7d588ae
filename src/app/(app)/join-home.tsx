export { JoinHomeScreen as default } from '../../features/sharing/join-home-screen';
