export const startupStrings = {
  opening: 'Kileriniz açılıyor',
  erasing: 'Verileriniz siliniyor',
  erasureFailed: {
    title: 'Silme tamamlanamadı',
    message: 'Verilerinizin bir kısmı hâlâ telefonda olabilir. Yeniden deneyin.',
  },
  remindersNotCancelled:
    'Planlanmış hatırlatmalar iptal edilemedi. Bildirimleri telefon ayarlarından kapatabilirsiniz.',
  recoveryTitle: 'Verileriniz açılamadı',
  failures: {
    keyUnavailable:
      'Şifreleme anahtarı şu an okunamıyor. Hiçbir şey silinmedi. Telefonun kilidini açıp yeniden deneyin.',
    keyMissing:
      'Veri dosyası duruyor ama anahtarı bu telefonda yok. Veriler başka bir telefondan aktarıldıysa böyle olabilir. Hiçbir şey silinmedi.',
    unreadable: 'Veri dosyası okunamıyor; bozulmuş olabilir. Dosyaya dokunulmadı.',
    failed: 'Hiçbir şey silinmedi. Telefonda boş yer olduğundan emin olup yeniden deneyin.',
  },
  startEmpty: 'Boş bir kilerle başla',
  startEmptyConfirmation: {
    title: 'Boş bir kilerle başlansın mı?',
    message: 'Açılamayan dosya silinmez, telefonunuzda saklanır; ancak içindekileri uygulamada göremezsiniz.',
    confirmLabel: 'Boş kilerle başla',
    isDestructive: true,
  },
};
