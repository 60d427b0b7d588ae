export const controlStateStrings = {
  checked: 'işaretli',
  unchecked: 'işaretli değil',
  expanded: 'genişletildi',
  collapsed: 'daraltıldı',
};
