export { UndoHistoryScreen as default } from '../../../features/undo-history/undo-history-screen';
