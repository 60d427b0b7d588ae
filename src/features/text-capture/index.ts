export { openTextCapture } from './capture-request';
