export const pagingStrings = {
  showMore: (rowCount: number) => `Devamını göster (${rowCount} ürün)`,
};
