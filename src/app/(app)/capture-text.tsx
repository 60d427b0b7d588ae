export { TextCaptureScreen as default } from '../../features/text-capture/text-capture-screen';
