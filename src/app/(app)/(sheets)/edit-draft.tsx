export { EditDraftScreen as default } from '../../../features/stocking/edit-draft-screen';
