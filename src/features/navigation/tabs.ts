import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Wallet from 'lucide-react-native/icons/wallet';
import { navigationStrings } from '../../i18n/navigation';

/** In display order. `routeName` is a file in the `(tabs)` directory. */
export const TABS = [
  { routeName: 'index', label: navigationStrings.tabs.pantry, icon: Refrigerator },
  { routeName: 'shopping-list', label: navigationStrings.tabs.shoppingList, icon: ShoppingBasket },
  { routeName: 'expenses', label: navigationStrings.tabs.expenses, icon: Wallet },
  { routeName: 'health', label: navigationStrings.tabs.health, icon: HeartPulse },
  { routeName: 'settings', label: navigationStrings.tabs.settings, icon: Settings },
];
