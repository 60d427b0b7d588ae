export const reminderStrings = {
  title: (productCount: number) => `${productCount} ürünün tarihine dikkat`,
  line: (name: string, expiry: string) => `${name}: ${expiry}`,
  nameInHome: (productName: string, homeName: string) => `${productName} (${homeName})`,
  moreProducts: (count: number) => `ve ${count} ürün daha`,
};
