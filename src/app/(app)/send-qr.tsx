export { SendQrScreen as default } from '../../features/sharing/send-qr-screen';
