export { ReceiveQrScreen as default } from '../../features/sharing/receive-qr-screen';
