import type { ImpossibleNutrient } from '../domain/product/check-nutrients';
import type { NutrientName } from '../domain/product/nutrients';
import { joinDetails } from './join-text';
import { formatNutrient, nutrientNames } from './vocabulary';

const impossibleNutrients: Record<ImpossibleNutrient['cause'], string> = {
  negative: 'Eksi olamaz.',
  over100Grams: '100 g’dan fazla olamaz.',
  overMaximumEnergy: 'Çok yüksek; kJ değil, kcal yazın.',
  sugarOverCarbs: 'Şeker, karbonhidrattan fazla olamaz.',
  saturatedFatOverFat: 'Doymuş yağ, toplam yağdan fazla olamaz.',
  sumOver100Grams: 'Değerlerin toplamı 100 g’ı aşıyor.',
};

export const productFormStrings = {
  editProduct: 'Ürünü düzenle',
  edited: 'Ürün güncellendi',
  name: 'Ürün adı',
  barcode: (barcode: string) => `Barkod: ${barcode}`,
  renameHint: 'Tipik besin değerleri bu ada bağlıdır; ad değişirse yenilenir ya da kaldırılır.',
  brandAndCategory: 'Marka ve kategori',
  brand: 'Marka',
  category: 'Kategori',
  sizes: 'Paket ve adet miktarı',
  packageSize: 'Paketin üzerindeki miktar',
  packageSizePlaceholder: 'Örnek: 500 g, 1 L, 6 adet',
  pieceSize: (unit: string) => `Bir adedi (${unit})`,
  nutrition: 'Besin değerleri',
  anyNutritionUnit: 'g ya da 100 ml',
  nutritionHint: (unit: string) => `100 ${unit} için yazın; bilmediğinizi boş bırakın.`,
  nutrient: (name: NutrientName) => `${nutrientNames[name]} (${name === 'kcal' ? 'kcal' : 'g'})`,
  impossibleNutrients,
  doubtfulEnergy: (expectedKcal: number) => ({
    title: 'Enerji değeri şüpheli',
    message: `Protein, karbonhidrat ve yağa göre yaklaşık ${formatNutrient('kcal', expectedKcal)} olmalı.`,
  }),
  photographLabel: 'Etiketi fotoğrafla',
  labelInstruction: 'Besin değerleri tablosunu çerçeveye alın',
  labelRead: (values: string[]) => ({
    title: `Etiketten ${values.length} değer okundu`,
    message: `${joinDetails(values)}. Kaydetmeden önce etiketle karşılaştırın.`,
  }),
  ingredientsAndAllergens: 'İçindekiler ve alerjenler',
  ingredients: 'İçindekiler',
  ingredientsHint: 'Burada geçen alerjenler, aşağıda seçilmese de gösterilir.',
  allergenLists: { allergens: 'İçerir', traces: 'İçerebilir (eser miktarda)' },
  contribute: 'Toplulukla paylaş',
  contributeHint: 'Yalnızca ürün bilgileri Open Food Facts’te yayımlanır; kimlik ve fotoğraf gönderilmez.',
};
