export { ConsumeScreen as default } from '../../../features/consume/consume-screen';
