export { CameraScreen } from './camera-screen';
export { Viewfinder } from './viewfinder';
