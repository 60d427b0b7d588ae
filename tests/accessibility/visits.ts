import { listRoutes } from './route-files';

export type Step =
  | { action: 'press'; role: 'button' | 'radio' | 'checkbox' | 'tab'; name: RegExp }
  | { action: 'type'; label: string; text: string };

/** One state of a route, reached from `startUrl` in the sample household with Premium. */
export type Visit = { route: string; state?: string; startUrl?: string; steps?: Step[]; hasDialog?: boolean };

export const NOT_FOUND_ROUTE = '/+not-found';
/** The only route that needs an install without a home. */
export const ONBOARDING_ROUTE = '/onboarding';

const KNOWN_BARCODE = '8699900000016';
const UNKNOWN_BARCODE = '8699900004038';
const IN_STORE_BARCODE = '2812345007501';

/** A step presses the first control that matches. */
const pressButton = (name: RegExp): Step => ({ action: 'press', role: 'button', name });
const pressRadio = (name: RegExp): Step => ({ action: 'press', role: 'radio', name });
const typeText = (label: string, text: string): Step => ({ action: 'type', label, text });

const typeBarcode = (mode: RegExp, barcode: string): Step[] => [
  pressRadio(mode),
  pressButton(/^Barkodu yaz$/),
  typeText('Barkod', barcode),
  pressButton(/^Ürünü bul$/),
];

const OPEN_PRODUCT = pressButton(/^Dana Kangal Sucuk,/);
const OPEN_PACKAGE_MENU = [OPEN_PRODUCT, pressButton(/paket, kalan/)];
const CHECK_ITEM: Step = { action: 'press', role: 'checkbox', name: /./ };
const OPEN_STOCK_LIST = [CHECK_ITEM, pressButton(/^Kilere aktar$/)];
const OPEN_RECEIPT_CAMERA = pressButton(/^Fiş tara$/);

/** Routes that need a parameter or a request from another screen. Every other route is opened by its pathname. */
const PARAMETERIZED_VISITS: Visit[] = [
  { route: '/add-package', startUrl: `/add-package?barcode=${KNOWN_BARCODE}` },
  { route: '/assign-barcode', startUrl: `/assign-barcode?barcode=${IN_STORE_BARCODE}` },
  { route: '/capture-text', startUrl: '/expenses', steps: [OPEN_RECEIPT_CAMERA] },
  { route: '/consume', startUrl: '/', steps: [OPEN_PRODUCT, pressButton(/^Diğer$/)] },
  {
    route: '/edit-draft',
    startUrl: '/scan',
    steps: [...typeBarcode(/^Seri$/, IN_STORE_BARCODE), pressButton(/Ad ver/)],
  },
  { route: '/edit-expense', startUrl: '/expenses', steps: [pressButton(/fişten$/)] },
  { route: '/edit-food-entry', startUrl: '/health', steps: [pressButton(/, kilerden,/)] },
  { route: '/edit-list-item', startUrl: '/shopping-list', steps: [pressButton(/: düzenle$/)] },
  { route: '/edit-package', startUrl: '/', steps: [...OPEN_PACKAGE_MENU, pressButton(/^Düzenle$/)] },
  { route: '/edit-product', startUrl: '/', steps: [OPEN_PRODUCT, pressButton(/^Ürünü düzenle$/)] },
  { route: '/log-food', startUrl: `/log-food?barcode=${KNOWN_BARCODE}` },
  { route: '/product', startUrl: '/', steps: [OPEN_PRODUCT] },
  {
    route: '/review-receipt',
    startUrl: '/expenses',
    steps: [OPEN_RECEIPT_CAMERA, pressButton(/^Fotoğraf çek$/)],
  },
  { route: '/stock-list', startUrl: '/shopping-list', steps: OPEN_STOCK_LIST },
];

const STATE_VISITS: Visit[] = [
  { route: '/', state: 'search', steps: [pressButton(/^Ara$/)] },
  { route: '/', state: 'finished products', steps: [pressRadio(/^Bitenler/)] },
  { route: '/add-expense', state: 'field error', steps: [pressButton(/^Kaydet$/)] },
  { route: '/add-package', state: 'new product', startUrl: `/add-package?barcode=${UNKNOWN_BARCODE}` },
  { route: '/backup', state: 'recovery code', steps: [pressButton(/^Yedek al$/)] },
  { route: '/diet', state: 'new member', steps: [pressButton(/^Kişi ekle$/)] },
  { route: '/expenses', state: 'export', steps: [pressButton(/dışa aktar$/)], hasDialog: true },
  { route: '/health', state: 'explanation', steps: [pressButton(/nasıl hesaplanır/)], hasDialog: true },
  { route: '/product', state: 'package menu', startUrl: '/', steps: OPEN_PACKAGE_MENU, hasDialog: true },
  { route: '/scan', state: 'batch', steps: typeBarcode(/^Seri$/, KNOWN_BARCODE) },
  { route: '/scan', state: 'consumption', steps: typeBarcode(/^Tüket$/, KNOWN_BARCODE) },
  { route: '/scan', state: 'barcode form', steps: [pressRadio(/^Tek$/), pressButton(/^Barkodu yaz$/)] },
  { route: '/scan', state: 'confirmation', steps: typeBarcode(/^Tek$/, '8690000000017'), hasDialog: true },
  { route: '/shopping-list', state: 'suggestions', steps: [typeText('Ürün ekle', 'pey')] },
  { route: '/shopping-list', state: 'toast', steps: [CHECK_ITEM] },
  {
    route: '/undo-history',
    state: 'one entry',
    startUrl: '/shopping-list',
    steps: [
      CHECK_ITEM,
      pressButton(/^Mesajı gizle$/),
      { action: 'press', role: 'tab', name: /^Ayarlar$/ },
      pressButton(/^Son işlemler/),
    ],
  },
];

/** Shared by the Jest and the Playwright suite. It includes every route file, so a new route cannot be skipped. */
export function listVisits(): Visit[] {
  const routeVisits = listRoutes().map(
    (route) => PARAMETERIZED_VISITS.find((visit) => visit.route === route) ?? { route },
  );
  return [...routeVisits, ...STATE_VISITS];
}

export function formatVisit({ route, state }: Visit): string {
  return state ? `${route} (${state})` : route;
}
