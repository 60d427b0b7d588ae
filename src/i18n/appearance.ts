export const appearanceStrings = {
  theme: 'Tema',
  themeNames: {
    basil: 'Fesleğen',
    aegean: 'Ege',
    pomegranate: 'Nar',
    lavender: 'Lavanta',
    saffron: 'Safran',
  },
  largeTouch: 'Büyük dokunma alanları',
  largeTouchHint: 'Düğmeler ve satırlar büyür',
};
