export const onboardingStrings = {
  title: 'Akıllı Kiler’e hoş geldiniz',
  introduction:
    'Barkodu okutun; evde ne kaldığını ve ne zaman biteceğini görün. Hesap gerekmez, verileriniz telefonunuzda kalır.',
  homeName: 'Evinizin adı',
  defaultHomeName: 'Evim',
  start: 'Başla',
};
