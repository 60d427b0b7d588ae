// A phone keeps the layout of a covered screen. The web navigators set `display: none`, under which FlashList
// measures every row as 0 px high, mounts all rows and loses its scroll offset.
const style = document.createElement('style');
style.textContent = `
  [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
    content-visibility: hidden;
  }
`;
document.head.append(style);
