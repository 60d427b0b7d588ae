export {
  AppLayout as default,
  APP_LAYOUT_SETTINGS as unstable_settings,
} from '../../features/navigation/app-layout';
