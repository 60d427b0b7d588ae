import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Beef from 'lucide-react-native/icons/beef';
import Carrot from 'lucide-react-native/icons/carrot';
import Cookie from 'lucide-react-native/icons/cookie';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import EggFried from 'lucide-react-native/icons/egg-fried';
import Milk from 'lucide-react-native/icons/milk';
import Package from 'lucide-react-native/icons/package';
import PawPrint from 'lucide-react-native/icons/paw-print';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Snowflake from 'lucide-react-native/icons/snowflake';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Wheat from 'lucide-react-native/icons/wheat';
import type { Category } from '../domain/product/category';

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  produce: Carrot,
  dairy: Milk,
  meat: Beef,
  bakery: Croissant,
  breakfast: EggFried,
  staples: Wheat,
  snacks: Cookie,
  beverages: CupSoda,
  frozen: Snowflake,
  baby: Baby,
  cleaning: SprayCan,
  personalCare: ShowerHead,
  pet: PawPrint,
  other: Package,
};
