export { AddToListButton } from './add-to-list-button';
export { useAutomaticItems } from './use-automatic-items';
