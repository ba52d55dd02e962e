import type { LegalText } from '../legal';

export const legal: LegalText = {
  Terms: {
    'Uygulamayı kullanmak': [
      'Ücretsiz planda üç oda vardır ve süre sınırı yoktur. Uygulamaya yazdıkların sana aittir.',
      'Güvenlik içeriği genel bilgi niteliğindedir. Kendi cihazlarının ve ürünlerinin talimatlarına uymak senin sorumluluğundadır.',
    ],
    'Plus için ödeme': [
      'Ödemeyi, satın almadan önce gösterilen fiyattan uygulama mağazan alır.',
      'Aylık ve Yıllık planlar mağazada iptal edene kadar yenilenir. Uygulamayı veya verilerini silmek aboneliği iptal etmez.',
      'Mağaza ücretsiz deneme sunarsa, önceden iptal etmediğin sürece ilk ödeme deneme bitince alınır. Herkesin bir deneme hakkı vardır.',
      'Ömür boyu plan tek ödemedir. Onu almak bir aboneliği iptal etmez.',
      'İadelere mağaza karar verir. İade, Plus’ı sona erdirir.',
    ],
    'Mağazadaki aile grubun': [
      'Mağaza bir satın alımı paylaşılabilir olarak işaretlerse, paylaşım sürdükçe aile grubundan en fazla beş kişiyi de kapsar.',
      'Satın alımı paylaşmak hiçbir verini paylaşmaz.',
    ],
    'Plus bittiğinde': [
      'Hiçbir şey silinmez. Üç oda düzenlenebilir kalır, diğerleri salt okunur olur, özel aralıklar en yakın hazır sıklığı izler ve Tatil Modu sona erer.',
    ],
  },
  Privacy: {
    'Asla toplanmayanlar': [
      'Hesap, e-posta adresi, parola veya telefon numarası yoktur.',
      'Odak Modu bir görünüm seçeneğidir ve ayarı cihazında kalır.',
      'Reklam, analiz aracı veya üçüncü taraf hizmeti yoktur.',
    ],
    'Hanen yokken cihazından çıkanlar': [
      'İlk açılışta belirteç almak için gönderilen rastgele bir kurulum kimliği ve gizli anahtar. Sunucu, kimliği ve belirtecin özetini saklar.',
      'Her istekte olduğu gibi IP adresin. Sunucu, kötüye kullanımı sınırlamak için onu en fazla iki saat bellekte tutar; saklamaz ve günlüğe yazmaz.',
    ],
    'Bir hanedeyken cihazından çıkanlar': [
      'Seçtiğin ad, katıldığın zaman ve girdiğin davet kodu.',
      'Paylaşmayı seçtiğin odalar; görevleri, tehlikeleri ve üyelerin yazdığı adımlarla birlikte. Kilitli güvenlik adımları asla yüklenmez.',
      'Tamamlanan ortak görevler: kimin, hangi gün yaptığı ve ne zaman kaydedildiği.',
      'Atamalar: görev, kimin kimden istediği ve yanıt.',
      'Ortak görev içeren seanslar: başlangıç ve bitiş, harcanan süre, işaretlenen adımlar ve biten ortak görevler.',
      'Herkesin evde olmayacağını belirtirsen tatilin ilk ve son günü ile telafi planı. Bir odayı paylaştığında, tarihlerini kaydırmış önceki tatiller de paylaşılır.',
      'Hane sahibinin Plus’ı olup olmadığı: yalnızca evet veya hayır, satın alımla ilgili başka hiçbir şey değil.',
      'Bunların her biriyle birlikte, en son kimin ne zaman değiştirdiği.',
    ],
    'Cihazında kalanlar': [
      'Özel odalar ve içindeki her şey, serin, ayarların, satın alımların ve yalnızca özel odaları etkileyen tatiller.',
    ],
    'Paylaşılan verileri kim görür': [
      'Hanenin tüm üyeleri ve sunucuyu işleten kişi. Veriler uçtan uca şifreli değildir.',
    ],
    Silme: [
      'Bir odayı veya görevi silmek metnini panodan kaldırır. Kimliğini, zamanı ve kimin sildiğini içeren bir işaret kalır; geçmiş seanslar görev ve oda adlarını korur.',
      'Haneden ayrılınca adın kaldırılır. Paylaştıkların diğer üyelerde kalır.',
      'Son üye ayrıldığında sunucu tüm panoyu siler.',
      'Ayarlar’da tüm verileri sıfırlamak seni haneden çıkarır ve kurulum kimliğini sunucudan siler.',
      'Yedekleri, sunucuyu işleten kişi kendi belirlediği süre boyunca saklar.',
    ],
  },
};
