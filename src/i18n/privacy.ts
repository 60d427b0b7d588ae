/** Keep it in step with docs/privacy.md. */
export const privacyStrings = {
  title: 'Gizlilik',
  localTitle: 'Telefonunuzda kalanlar',
  local: {
    records: {
      title: 'Kayıtlarınız',
      subtitle:
        'Kiler, liste, harcama ve sağlık kayıtlarınız yalnızca bu telefonda, şifreli olarak saklanır. Hesap açmanız gerekmez; sunucumuz yoktur. Bu yüzden kayıtlar yeni telefona kendiliğinden taşınmaz.',
    },
    photosAndVoice: {
      title: 'Fotoğraflar ve sesiniz',
      subtitle:
        'Barkod, etiket ve fişler telefonda okunur; fotoğraflar hemen silinir. Sesiniz telefonda yazıya çevrilir, kaydedilmez.',
    },
    premiumState: {
      title: 'Premium durumu',
      subtitle:
        'Denemeyi kullandığınız bilgisi ve abonelik durumunuz telefonun güvenli alanında tutulur. Tüm verilerinizi silseniz de kalır.',
    },
  },
  outgoingTitle: 'Telefonunuzdan çıkanlar',
  outgoing: {
    lookups: {
      title: 'Barkod aramaları',
      subtitle:
        'Ürünü bulmak için barkod numarası ve uygulama sürümü Open Food Facts’e gönderilir. Her bağlantıda olduğu gibi IP adresiniz de karşı tarafa görünür.',
    },
    contributions: {
      title: 'Ürün katkıları',
      subtitle:
        'Yalnızca siz seçerseniz ürünün barkodu ve etiket bilgileri Open Food Facts’e gönderilir ve herkese açık olur. Adınız, cihaz kimliğiniz ve fotoğraf gönderilmez.',
    },
    mlKitMetrics: {
      title: 'Tarama ölçümleri',
      subtitle:
        'Android’de barkod ve yazıları okuyan Google ML Kit; cihaz, uygulama ve kullanım ölçümlerini bir tanımlayıcıyla birlikte Google’a gönderir. Google’ın açıkladığı listede görüntüler yer almaz. Bu gönderim kapatılamaz.',
    },
    billing: {
      title: 'Abonelik',
      subtitle:
        'Abonelik durumunuz, uygulamayı her açışınızda telefonunuzun mağazasına sorulur. Ödemeyi mağaza alır; kart bilgilerinizi görmeyiz.',
    },
    exports: {
      title: 'Paylaştıklarınız',
      subtitle: 'Paylaştığınız listeler, karekodlar ve dosyalar yalnızca sizin seçtiğiniz yere gider.',
    },
    ads: {
      title: 'Reklamlar',
      subtitle:
        'Ücretsiz sürümde Google AdMob kişiselleştirilmemiş reklam gösterir. Google; IP adresinizi, cihazınızın bilgileri ile tanımlayıcılarını ve reklamlarla etkileşiminizi alır. Kayıtlarınız gönderilmez. Denemede ve Premium’da reklam yüklenmez.',
    },
  },
  adOptions: 'Reklam gizlilik seçenekleri',
  adOptionsFailed: 'Seçenekler açılamadı. Bağlantınızı kontrol edip yeniden deneyin.',
};
