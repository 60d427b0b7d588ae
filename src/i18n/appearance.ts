export const appearanceStrings = {
  title: 'Görünüm',
  colorScheme: 'Ekran modu',
  colorSchemes: { system: 'Sistem', light: 'Açık', dark: 'Koyu' },
  theme: 'Tema',
  themeNames: {
    basil: 'Fesleğen',
    aegean: 'Ege',
    pomegranate: 'Nar',
    lavender: 'Lavanta',
    saffron: 'Safran',
  },
  accessibility: 'Erişilebilirlik',
  colorBlindness: 'Renk körlüğü modu',
  colorBlindnessModes: {
    none: { title: 'Kapalı', subtitle: 'Standart renkler' },
    protanopia: { title: 'Protanopi', subtitle: 'Kırmızıyı ayırt etme güçlüğü' },
    deuteranopia: { title: 'Döteranopi', subtitle: 'Yeşili ayırt etme güçlüğü' },
    tritanopia: { title: 'Tritanopi', subtitle: 'Mavi ve sarıyı ayırt etme güçlüğü' },
  },
  sampleBadges: { danger: 'SKT yarın', warning: 'SKT 3 gün sonra', neutral: 'TETT 29 Oca' },
  largeTouch: 'Büyük dokunma alanları',
  largeTouchHint: 'Düğmeler ve satırlar büyür',
};
